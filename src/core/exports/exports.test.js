import { engine } from '@core/engine'
import { files } from '@core/files'
import { getLaunchPhase } from '@core/lifecycle'
import { navigationActions } from '@core/navigation'
import { createAppStore } from '@core/store'
import { timelineActions } from '@core/timeline'
import { failure } from '@core/utils'

import { makeProject, openProject, until } from '../../../test/support/editing'
import { exportActions, getExport } from '.'

let store

async function open (jobs) {
  engine.attach({ call: (name, args) => jobs[name](args) })
  store = createAppStore()
  await until(() => getLaunchPhase(store.getState()) === 'started')
  return openProject(makeProject({ a: 2000, b: 2000 }), store)
}

afterEach(() => store.close())

test('an engine that dies halfway leaves no file, and the screen says why', async () => {
  const reel = await open({
    async exportReel ({ path }) {
      await files.writeText(path, 'half a reel')
      throw failure('engine-died', 'The engine stopped.')
    }
  })
  reel.run(exportActions.start())
  await until(() => reel.select(getExport).phase === 'choosing')
  expect(reel.select(getExport).error).toBe('The reel was not exported. The engine stopped.')
  expect(await files.list('exports')).toEqual([])
})

test('the cover is drawn again when the footage under it is cut, and the old picture goes', async () => {
  const reel = await open({ still: ({ plan, atMs, path }) => files.writeText(path, `${plan.clips.at(-1).takeId} at ${atMs}`) })
  const cover = () => reel.project().coverPath
  reel.run(exportActions.chooseCover(3000))
  await until(cover)
  const first = cover()
  expect(await files.readText(first)).toBe('b at 3000')

  reel.run(timelineActions.remove('b-clip'), navigationActions.shown('Projects'))
  await until(async () => !await files.exists(first))
  expect(await files.readText(cover())).toBe('a at 1999')
})
