// The core job through the phone's services: VisionCamera's fake writes real files, and the built engine runs in Chromium.
import { screen } from '@testing-library/react-native'
import { writeFileSync } from 'node:fs'
import path from 'node:path'
import { closeChromium } from 'react-native-webview'

import { getPalmStatus } from '@core/palm'
import { getProject } from '@core/projects'
import { settingsActions } from '@core/settings'

import { startAiServer, wordsReply } from '../support/ai-server'
import { ffmpeg, levelDb, meanColour, pixelsIn, probe, readFrame, readSound } from '../support/media'
import { control, launch, pause, press, sees, type, until } from '../support/phone/app'
import { rows } from '../support/phone/async-storage'
import { audio } from '../support/phone/audio'
import { photos } from '../support/phone/camera-roll'
import { disk } from '../support/phone/disk'
import { MARK, encodeFootage } from '../support/phone/footage'
import { giving } from '../support/phone/frame'
import { cameras } from '../support/phone/vision-camera'
import { hasSharedData, sharedData } from '../support/shared-data'

jest.mock('react-native-webview', () => require('../support/phone/chromium-webview'))

const TOP_RIGHT = { ...MARK, x: 1 - MARK.width }
const FOOT = { x: 0, y: 0.85, width: 1, height: 0.15 }

const nameOf = ([red, green, blue]) => green > 170 ? 'white' : red > 170 && blue < 90 ? 'red' : blue > 170 && red < 90 ? 'blue' : 'mixed'
const share = (frame, isWanted) => pixelsIn(frame).filter(isWanted).length / (frame.width * frame.height)
const isSpokenWord = ([red, green, blue]) => red > 225 && green > 195 && blue < 130

// A word for each 300 ms that was uploaded. The app drops those that fall on silence.
const transcribe = ({ durationMs }) => wordsReply(Array.from({ length: durationMs / 300 }, (_, index) =>
  ({ w: 'sample', start: index * 0.3, end: (index + 1) * 0.3 })))

let app, ai

beforeAll(async () => {
  cameras.encode = encodeFootage
  ai = await startAiServer({ transcribe })
})

afterAll(async () => {
  await ai.close()
  await closeChromium()
})

afterEach(() => app.quit())

async function record (mode, count) {
  await press(mode, 'radio')
  await control(mode, 'radio', { checked: true })
  await press('Record')
  await control('Stop')
  await pause(900)
  await press('Stop')
  await sees(new RegExp(`^${count} take`))
}

test('a script, three modes, captions and an export reach Photos, and the reel is there after a relaunch', async () => {
  const complaints = jest.spyOn(console, 'error')
  app = launch()
  await sees('No reels yet')
  await press('New Reel')
  await press('Add a script')
  await type('Script', 'This is a sample take.')
  await press('Done')
  app.store.dispatch(settingsActions.change({ countdownSec: 0 }))

  await record('Selfie', 1)
  await record('Back', 2)
  await record('Dual', 3)
  await press('Next')
  await press('Captions')
  await until(() => cameras.on().length === 0 && audio.recorders.size === 0)

  await press('Generate')
  await type('Speech address', ai.address)
  await type('Speech key', ai.key)
  await press('Save speech key')
  await until(() => !screen.queryByDisplayValue(ai.key))
  await press('Go back')
  await press('Generate')
  await sees(/sample/)
  await press('Go back')

  await press('Export')
  await press('Start export')
  await press('Save to Photos')
  const { bytes } = await until(() => photos.videos[0])

  const file = path.join(disk.caches, 'saved.mp4')
  writeFileSync(file, bytes)
  const { takes, captionLines } = getProject(app.store.getState())
  const lengths = takes.map(({ durationMs }) => durationMs).toArray()
  const starts = [0, lengths[0], lengths[0] + lengths[1]]
  const { video, audio: sound, durationMs } = probe(file)
  expect([video.codec_name, video.width, video.height, sound.codec_name]).toEqual(['h264', 1080, 1920, 'aac'])
  expect(Math.abs(durationMs - starts[2] - lengths[2])).toBeLessThan(100)

  const [selfie, back, dual] = starts.map(startMs => readFrame(file, startMs + 100))
  const corners = frame => [MARK, TOP_RIGHT, FOOT].map(rect => nameOf(meanColour(frame, rect)))
  expect(corners(selfie)).toEqual(['red', 'white', 'red'])
  expect(corners(back)).toEqual(['white', 'blue', 'blue'])
  expect(nameOf(meanColour(dual, FOOT))).toBe('blue')
  expect(share(dual, pixel => nameOf(pixel) === 'red')).toBeGreaterThan(0.03)

  const samples = readSound(file)
  takes.forEach(({ id }, index) => {
    const [word] = captionLines.find(({ takeId }) => takeId === id).words
    expect(share(readFrame(file, starts[index] + (word.startMs + word.endMs) / 2), isSpokenWord)).toBeGreaterThan(0.001)
    expect(levelDb(samples, starts[index], starts[index] + lengths[index])).toBeGreaterThan(-35)
  })
  expect(ai.uploads).toHaveLength(1)

  await app.quit()
  app = launch()
  await press(/Untitled reel/)
  await control('Export')
  expect(getProject(app.store.getState()).captionLines.toJS()).toEqual(captionLines.toJS())
  expect([complaints.mock.calls, cameras.crashes]).toEqual([[], []])
}, 240000)

function frameOf (...source) {
  const { buffer } = new Uint8Array(ffmpeg(...source, '-vf', 'scale=300:300,pad=360:640:30:100:gray', '-frames:v', 1, '-pix_fmt', 'rgba', '-f', 'rawvideo', '-'))
  return { width: 360, height: 640, bytesPerRow: 4 * 360, pixelFormat: 'rgb-rgba-8-bit', orientation: 'up', isMirrored: false, ...giving(() => buffer), dispose () {} }
}

const withPictures = hasSharedData ? test : test.skip

withPictures('a palm on the camera starts a take, and another stops it', async () => {
  const [room, palm] = [frameOf('-f', 'lavfi', '-i', 'color=gray'), frameOf('-i', sharedData('hands/palm/studio_palm.jpg'))]
  async function showUntil (frame, happening) {
    const stream = setInterval(() => cameras.deliver(frame), 33)
    await happening.finally(() => clearInterval(stream))
  }
  const isArmed = () => getPalmStatus(app.store.getState()) === 'watching'
  rows.clear()
  app = launch()
  await press('New Reel')

  await showUntil(room, until(isArmed))
  await showUntil(palm, control('Cancel countdown'))
  await showUntil(room, control('Stop').then(() => pause(1000)).then(() => until(isArmed)))
  await showUntil(palm, sees(/^1 take/))

  expect(getProject(app.store.getState()).takes.first().palmAtMs).toBeGreaterThan(0)
}, 240000)
