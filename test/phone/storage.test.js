import { readdirSync } from 'node:fs'

import { files } from '@core/files'
import { Project, Script } from '@core/projects/entities'
import { projectService } from '@core/projects/service'

import { disk, library } from '../support/phone/disk'

const reel = (title, id = 'reel') => Project({ id, title, script: Script({ id: 'script', text: title }) })
const reopen = async id => (await projectService.open(id, project => ({ project }))).project

/** Lets `steps` changes reach the disk. The next is cut short, and none after it happens. Returns whether it came to that. */
async function killedAfter (steps, work) {
  let left = steps
  const spies = ['writeFile', 'moveFile', 'unlink', 'mkdir'].map(name => {
    const real = library[name]
    return jest.spyOn(library, name).mockImplementation(async (path, ...args) => {
      if (left-- > 0) return real(path, ...args)
      if (left === -1 && name === 'writeFile') await real(path, args[0].slice(0, args[0].length / 2))
      throw new Error('Killed')
    })
  })
  await work().catch(() => {})
  spies.forEach(spy => spy.mockRestore())
  return left < 0
}

beforeEach(() => disk.erase())

test('killed at any step of a save, the project opens as it was before or after', async () => {
  const found = []
  let wasKilled = true
  for (let steps = 0; wasKilled; steps++) {
    await projectService.save(reel('Before'))
    wasKilled = await killedAfter(steps, () => projectService.save(reel('After')))
    found.push((await reopen('reel')).title)
  }
  expect(found.join(' ')).toMatch(/^(Before ){3,}After After$/)
  expect(readdirSync(disk.pathOf('projects/reel'))).toHaveLength(1)
})

test('a save on a full disk says so, and leaves the last one whole', async () => {
  await projectService.save(reel('Before'))
  disk.freeBytes = 10
  await expect(projectService.save(reel('After'))).rejects.toMatchObject({ code: 'disk-full' })
  expect((await reopen('reel')).title).toBe('Before')
})

test('quotes, markup and emoji come back as they went in', async () => {
  const title = '"</script>" \\ ../.. 🎬 नमस्ते'
  await projectService.save(reel(title))
  expect((await reopen('reel')).toJS()).toMatchObject({ title, script: { text: title } })
})

test('a project killed before its first save is blank, unless there is footage in it', async () => {
  await files.writeText('projects/empty/project.draft', '{"form')
  await files.writeText('projects/filmed/take-front.mov', 'footage')
  expect((await projectService.list()).map(({ id, blank }) => [id, blank])).toEqual([['empty', true], ['filmed', false]])
})

test('bytes are written and read at their position, up to the end of the file', async () => {
  await files.writeBytes('a/b.bin', Uint8Array.of(7, 8), 2)
  const read = async (...range) => [...await files.readBytes('a/b.bin', ...range)]
  expect([await read(), await read(3, 9), await read(4, 9), await read(0, 0)]).toEqual([[0, 0, 7, 8], [8], [], []])
  await expect(files.readBytes('a/c.bin')).rejects.toMatchObject({ code: 'missing' })
})

test('footage is kept out of cloud backups', async () => {
  await projectService.save(reel('Private'))
  expect(disk.excludedFromBackup).toContain(disk.pathOf('projects/reel'))
})
