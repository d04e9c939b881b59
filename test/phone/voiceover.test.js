import { files } from '@core/files'
import { getIsPlaying, getPlayheadMs, previewActions } from '@core/preview'
import { getVoiceoverPhase, getVoiceovers, voiceoverActions } from '@core/voiceover'

import { permissions } from '../support/phone/permissions'
import { setAppState, settled, until, wait } from '../support/phone/studio'
import { useVisit } from '../support/phone/visit'

const app = useVisit()

const reach = phase => until(() => app.get(getVoiceoverPhase) === phase)

beforeEach(async () => {
  await app.launch()
  await app.take(5000)
  app.show('Editor')
  await wait(1000)
  app.dispatch(previewActions.seek(1000))
})

test.each([
  ['Stop', () => app.dispatch(voiceoverActions.stop())],
  ['the background', () => setAppState('background')],
  ['leaving the Editor', () => app.show('Projects')]
])('a voiceover ended by %s is kept, from where the playhead was', async (_, end) => {
  app.dispatch(voiceoverActions.record())
  await reach('recording')
  expect(app.get(getIsPlaying)).toBe(true)
  await wait(2000)
  end()
  await reach('idle')

  const [{ path, startMs, durationMs }] = app.get(getVoiceovers)
  expect([startMs, app.get(getPlayheadMs), app.get(getIsPlaying)]).toEqual([1000, 1000, false])
  expect(durationMs / 1000).toBeCloseTo(2, 0)
  expect(await settled(files.size(path))).toBeGreaterThan(0)
  expect(await settled(files.exists(path.replace('.wav', '.json')))).toBe(false)
})

test('leaving while the microphone opens records nothing', async () => {
  app.dispatch(voiceoverActions.record())
  app.show('Projects')
  await reach('idle')
  expect(app.get(getVoiceovers)).toEqual([])
})

test('without the microphone, or at the end of the reel, it says why', async () => {
  permissions.withdraw('microphone')
  app.dispatch(voiceoverActions.record())
  await reach('idle')
  app.dispatch(previewActions.seek(6000))
  app.dispatch(voiceoverActions.record())
  expect(app.notices().slice(-2)).toEqual([expect.stringMatching(/not recorded.*microphone/i), 'Move the playhead back to where the voiceover should start.'])
})
