import { app, devices, disk } from '../../../test/support/simulated-app'

import fs from 'node:fs'

import { cameraActions, getLiveMode } from '@core/camera'
import { exportActions } from '@core/exports'
import { palmActions } from '@core/palm/actions'
import { CaptionLine, Project, projectActions } from '@core/projects'
import { prompterActions } from '@core/prompter'
import { settingsActions } from '@core/settings'

import { STORAGE_LOW, getCountdown, getElapsedMs, getIsNearLimit, getRecordBlock, getTakePhase, takeActions } from '.'

const takes = () => app.project().takes.toJS()
const clipEnds = () => app.project().clips.map(({ outMs }) => outMs).toArray()
const choose = mode => app.send(cameraActions.chooseMode(mode))
const raisePalm = (heldMs = 800) => app.send(palmActions.raised(Date.now() - heldMs), 10)

beforeEach(async () => {
  await app.install()
  await app.show('Camera', 1000)
  devices.chimes.length = 0
})

describe('recording', () => {
  test('counts down with beeps that end before the take, then saves it with a clip and stills', async () => {
    await app.send(takeActions.record(), 2999)
    expect([app.get(getCountdown), devices.recording]).toEqual([1, null])
    expect(devices.chimes).toEqual(['count', 'count', 'lastCount'])

    await app.pass(2001)
    expect(app.get(getElapsedMs)).toBe(2000)
    await app.send(takeActions.stop(), 10)
    const { takes: [take], clips: [clip] } = (await app.stored()).toJS()
    expect(take).toMatchObject({ mode: 'selfie', durationMs: 2000, micSource: 'Phone microphone', front: { width: 1080, mirrored: false }, back: null })
    expect(clip).toMatchObject({ takeId: take.id, inMs: 0, outMs: 2000 })
    expect(app.files().map(name => name.slice(take.id.length))).toEqual(['-first.jpg', '-front.mp4', '-last.jpg', '-sound.pcm'])
    expect(devices.chimes.slice(3)).toEqual(['stopped'])
  })

  test('a tap cancels the countdown', async () => {
    await app.send(takeActions.record(), 1500)
    await app.send(takeActions.stop(), 5000)
    expect([app.get(getRecordBlock), devices.callsTo('record'), app.said()]).toEqual([null, [], []])
  })

  test('a stop while the recorder is starting is not missed, and leaves enough to play', async () => {
    devices.behave = name => name === 'record' ? { ms: 200 } : {}
    await app.startTake()
    await app.send(takeActions.stop(), 2000)
    expect(takes()).toMatchObject([{ durationMs: 700 }])
  })

  test('warns silently before the limit, and stops there', async () => {
    await app.send(settingsActions.change({ defaultLimitSec: 15 }))
    await app.startTake()
    await app.pass(9900)
    expect(app.get(getIsNearLimit)).toBe(false)
    await app.pass(200)
    expect([app.get(getIsNearLimit), devices.chimes.length]).toEqual([true, 3])
    await app.pass(5000)
    expect([takes()[0].durationMs, app.said()]).toEqual([15000, []])
  })

  test('stores moves and swaps at their times, without touching the camera', async () => {
    await choose('dual')
    await app.startTake()
    devices.calls.length = 0
    await app.pass(1000)
    for (const x of [0.1, 0.2, 0.3]) await app.send(cameraActions.changeLayout({ bubbleRect: { x, y: 0.5, width: 0.36 } }), 10)
    await app.pass(970)
    await app.send(cameraActions.swap(), 500)
    expect(devices.calls).toEqual([])
    await app.send(takeActions.stop(), 10)

    const [{ layoutEvents, backOffsetMs }] = takes()
    expect(layoutEvents.map(({ tMs, bubbleRect, swapped }) => [tMs, bubbleRect.x, swapped]))
      .toEqual([[0, 0.58, false], [1000, 0.2, false], [1020, 0.3, false], [2000, 0.3, true]])
    expect(backOffsetMs).toBe(12)
  })

  test.each([
    ['before the arm comes up', 3000, 4900],
    ['after a word spoken under the palm', 5500, 5650],
    ['nowhere when the voice runs to the end', 6000, 6000]
  ])('a take stopped by the palm is cut %s, and its file stays whole', async (_, voiceEndMs, outMs) => {
    devices.voiceEndMs = voiceEndMs
    await raisePalm()
    await app.pass(8990)
    await raisePalm()
    expect([takes()[0].durationMs, ...clipEnds()]).toEqual([6000, outMs])
    expect(fs.readFileSync(disk.pathOf(takes()[0].lastFramePath), 'utf8')).toBe(String(outMs - 1))
  })

  test('an export that is started straight after a palm stop waits for the trim', async () => {
    devices.behave = name => name === 'decodeSound' ? { ms: 3000 } : {}
    await raisePalm()
    await app.pass(8990)
    await raisePalm()
    await app.show('Export')
    await app.send(exportActions.start(), 4000)
    expect(devices.callsTo('exportReel').map(({ plan }) => plan.durationMs)).toEqual([4900])
  })

  test('frames that came in a burst do not make it a 60 fps take', async () => {
    devices.behave = name => name === 'finish' ? { ms: 100 } : {}
    await app.startTake()
    await app.pass(1000)
    const file = disk.pathOf(devices.recording.paths.front)
    await app.send(takeActions.stop())
    fs.writeFileSync(file, JSON.stringify({ ...JSON.parse(fs.readFileSync(file, 'utf8')), fps: 52 }))
    await app.pass(200)
    expect(takes()).toMatchObject([{ fps: 30 }])
  })

  test('no notice is left over the script when a take starts', async () => {
    await app.recordTake()
    await app.send(takeActions.deleteLast())
    await app.startTake()
    expect([app.get(getTakePhase), ...app.said()]).toEqual(['recording'])
  })

  test('a take that is saved after its reel was left does not move the next reel\'s script', async () => {
    await app.send(prompterActions.write('[selfie]\nOne\n[selfie]\nTwo'))
    await app.send(prompterActions.chooseShot(1))
    devices.behave = name => name === 'probe' ? { ms: 1000 } : {}
    await app.recordTake()
    await app.show('Projects')
    await app.send(projectActions.opened(Project({ id: 'next' })), 2000)
    expect([app.project().script.at, takes().length, (await app.stored()).takes.size]).toEqual([0, 0, 1])
  })
})

describe('nothing is lost', () => {
  test.each([
    ['the camera is unplugged', () => devices.loseCamera('unplugged'), 'The camera is unplugged or missing.'],
    ['the microphone is unplugged', () => devices.changeInputs([{ id: 'other', name: 'Other' }]), 'The microphone is unplugged or missing.'],
    ['the app goes to the background', () => app.setForeground(false), 'The camera was left.'],
    ['the disk is full', () => devices.recording.end({ code: 'disk-full' }), 'Storage is full.']
  ])('when %s', async (_, interrupt, cause) => {
    await app.startTake()
    await app.pass(4000)
    await interrupt()
    await app.pass(100)
    expect((await app.stored()).takes.toJS()).toMatchObject([{ durationMs: 4000 }])
    expect(app.said()).toContain(`${cause} The take is saved up to there.`)
    expect([devices.chimes.at(-1), devices.breaches]).toEqual(['failed', []])
  })

  test('under 500 MB blocks a take, and one under way stops before the disk fills', async () => {
    await app.startTake()
    disk.freeBytes = 400e6
    await app.pass(4000)
    expect(app.get(getTakePhase)).toBe('recording')
    disk.freeBytes = 90e6
    await app.pass(2100)
    expect(takes()).toHaveLength(1)
    expect(app.said()).toEqual(['Storage is almost full. The take is saved up to there.'])

    await app.send(takeActions.record())
    expect([app.get(getTakePhase), ...app.said()]).toEqual(['idle', STORAGE_LOW])
  })

  test.each([['back', 'selfie'], ['front', 'back']])('a Dual take whose %s file is bad survives as a %s take', async (lens, mode) => {
    await choose('dual')
    devices.behave = name => name === 'finish' ? { ms: 100 } : {}
    await app.startTake()
    await app.pass(2000)
    const bad = disk.pathOf(devices.recording.paths[lens])
    await app.send(takeActions.stop())
    fs.writeFileSync(bad, 'cut off')
    await app.pass(200)
    expect(takes()).toMatchObject([{ mode, [`${lens}FileUri`]: null, backOffsetMs: 0, durationMs: 2000 }])
    expect(app.said()).toEqual([`The ${lens} camera's file was lost, so the take shows one camera.`])
    expect(fs.existsSync(bad)).toBe(true)
  })

  test('a take killed in the middle is back at the next launch, with its layout, and only once', async () => {
    await choose('dual')
    await app.startTake()
    await app.pass(1000)
    await app.send(cameraActions.swap(), 2000)
    devices.recording.flush()
    await app.launch()
    expect(app.said()).toEqual(['An unfinished take (0:03) was recovered.'])

    await app.launch()
    expect(app.said()).toEqual([])
    expect((await app.stored()).takes.toJS()).toMatchObject([
      { mode: 'dual', durationMs: 3000, thumbnailPath: expect.any(String), layoutEvents: [{ tMs: 0 }, { tMs: 1000, swapped: true }] }
    ])
  })

  test('a killed take that does not play is kept, and the app says so', async () => {
    await app.startTake()
    const file = disk.pathOf(devices.recording.paths.front)
    fs.writeFileSync(file, 'no index')
    await app.launch()
    expect(app.said()).toEqual([expect.stringContaining('The file is kept')])
    expect(fs.readFileSync(file, 'utf8')).toBe('no index')
  })

  test('a take that the engine could not read is filed at the next launch', async () => {
    devices.behave = name => name === 'probe' ? { code: 'engine-died' } : {}
    await app.recordTake()
    expect([takes(), app.said()]).toEqual([[], [expect.stringContaining('try again when it next starts')]])

    devices.behave = () => ({})
    await app.launch()
    expect((await app.stored()).takes.size).toBe(1)
  })

  test('a Dual take keeps both files when the engine dies while reading one', async () => {
    await choose('dual')
    let deaths = 1
    devices.behave = name => name === 'probe' && deaths-- > 0 ? { code: 'engine-died' } : {}
    expect((await app.recordTake()).mode).toBe('dual')
  })

  test('a recorder that never starts frees the camera and says why', async () => {
    devices.behave = name => name === 'record' ? { code: 'hang' } : {}
    await app.startTake()
    await app.pass(8100)
    expect(app.said()).toEqual(['The camera did not respond. Nothing was recorded.'])
    await choose('back')
    expect(app.get(getLiveMode)).toBe('back')
  })
})

describe('Delete Last Take', () => {
  const filesOf = take => app.files().filter(name => name.startsWith(take.id))

  test('takes the clips, captions and files with it, and Undo puts them all back', async () => {
    const first = await app.recordTake()
    await choose('dual')
    const second = await app.recordTake()
    const lines = [second, first].map(take => CaptionLine({ id: take.id, takeId: take.id }))
    await app.send(projectActions.replaced(app.project().update('clips', clips => clips.reverse()).update('captionLines', none => none.concat(lines))))
    const before = { project: app.project().toJS(), files: app.files() }

    await app.send(takeActions.deleteLast())
    const { clips, captionLines } = app.project()
    expect([...clips, ...captionLines].map(({ takeId }) => takeId)).toEqual([first.id, first.id])
    expect(filesOf(second)).toEqual([])

    expect(app.said()).toEqual(['Take 2 deleted'])
    await app.send(takeActions.restore(second.id))
    expect({ project: app.project().toJS(), files: app.files() }).toEqual(before)
  })

  test('leaves no file behind when the stills are still being drawn', async () => {
    devices.behave = name => name === 'still' ? { ms: 500 } : {}
    const take = await app.recordTake()
    await app.send(takeActions.deleteLast())
    expect(takes()).toEqual([])
    await app.pass(2000)
    expect(filesOf(take)).toEqual([])
  })

  test.each([['leaving the Camera', () => app.show('Editor')], ['the next launch', () => app.launch()]])('is final after %s', async (_, leave) => {
    const take = await app.recordTake()
    await app.send(takeActions.deleteLast())
    expect([app.files('trash').length, ...app.said()]).toEqual([4, 'Take 1 deleted'])
    await leave()
    await app.send(takeActions.restore(take.id))
    expect([app.files('trash'), app.said(), (await app.stored()).takes.size]).toEqual([[], [], 0])
  })

  test('waits for a take that is under way', async () => {
    await app.recordTake()
    await app.startTake()
    await app.send(takeActions.deleteLast())
    expect([takes().length, ...app.said()]).toEqual([1, 'Wait until this take is saved.'])
  })
})
