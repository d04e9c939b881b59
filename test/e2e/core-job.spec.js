const { execFileSync } = require('node:child_process')
const { readFileSync } = require('node:fs')

const { startAiServer, wordsReply } = require('../support/ai-server')
const { expect, test } = require('../support/app')
const { fakeCameras } = require('../support/cameras')
const { driveEditor } = require('../support/editor')
const { saveKey } = require('../support/keys')
const { made, readFrame, readSound } = require('../support/media')
const { closestPicture, findPhrase, highlightedWord } = require('../support/reel-reading')
const { walkOnSamples } = require('../support/sample-walk')
const { NO_SHARED_DATA, hasSharedData, sharedData, sharedTool } = require('../support/shared-data')

const RATE = 16000
const UPPER_LEFT = { x: 0, y: 0, width: 0.5, height: 0.45 }
const BUBBLE = { x: 0.68, y: 0.4375, width: 0.16, height: 0.08 }

// Each take speaks one phrase of the recording, between these times in seconds.
const TAKES = [
  { mode: 'Selfie', palmLens: 'front', from: 0, to: 2.3 },
  { mode: 'Back', palmLens: 'back', from: 5.3, to: 7.7 },
  { mode: 'Dual', palmLens: 'front', from: 8.1, to: 10.5 }
]

const portrait = (extension, file, filter) =>
  made(extension, '-i', file, '-vf', `scale=360:640:force_original_aspect_ratio=increase,crop=360:640,${filter}`, '-an')

function phraseOf ({ from, to }) {
  const { words } = JSON.parse(readFileSync(sharedData('speech/jfk.words.json')))
  const phrase = made('wav', '-ss', from, '-to', to, '-i', sharedData('speech/jfk.wav'))
  const afterABreath = made('wav', '-i', phrase, '-af', 'adelay=300')
  const said = words.filter(({ start, end }) => start >= from && end <= to)
  return { file: afterABreath, samples: readSound(phrase, RATE), words: said.map(({ w, start, end }) => ({ w, start: start - from, end: end - from })) }
}

/** The phrases' words at the times, in seconds, at which they are heard in a sound. */
const heardIn = (sound, phrases) => phrases.flatMap(({ samples, words }) => {
  const { atMs, likeness } = findPhrase(sound, samples, RATE)
  expect(likeness).toBeGreaterThan(0.8)
  return words.map(({ w, start, end }) => ({ w, start: start + atMs / 1000, end: end + atMs / 1000 }))
})

test('the core job, hands-free: three modes by palm, captions from a service, an export', async ({ app, page }) => {
  test.skip(!hasSharedData, NO_SHARED_DATA)
  // Dimmed, so that the only white and yellow in the reel are the captions'.
  const dimmed = name => portrait('mp4', sharedData('video', name), 'colorlevels=romax=0.75:gomax=0.75:bomax=0.75')
  const scenes = { front: dimmed('head_male.mp4'), back: dimmed('scene_cars.mp4') }
  const palm = sharedData('hands/palm/wild_palm_r3c6.jpg')
  const phrases = TAKES.map(phraseOf)
  const cameras = await fakeCameras(app, { ...scenes, sound: null })
  const ai = await startAiServer({ transcribe: ({ samples }) => wordsReply(heardIn(samples, phrases)) })
  app.allow(ai.origin)
  const editor = driveEditor(app)

  async function raisePalm (lens, prompt, answer) {
    await expect(page.getByText(prompt)).toBeVisible()
    await cameras.show(lens, palm)
    await expect(answer).toBeVisible()
    await cameras.show(lens, scenes[lens])
  }

  await app.open()
  await editor.press('New Reel', 'Add a script')
  await page.getByRole('textbox', { name: 'Script' }).fill(readFileSync(sharedData('speech/jfk.txt'), 'utf8'))
  await editor.press('Done')

  for (const [index, { mode, palmLens }] of TAKES.entries()) {
    if (mode === 'Dual') {
      await editor.press('Next')
      await expect.poll(cameras.open).toEqual([])
      await editor.press('Camera')
    }
    await app.radio(mode).click()
    await expect(app.radio(mode)).toBeChecked()
    await cameras.speak(phrases[index].file, { atNextTake: true })
    await raisePalm(palmLens, 'Raise a palm to start', app.button('Cancel countdown'))
    await expect(page.getByRole('timer', { name: 'Recording time' })).toContainText(/0:0[3-9]/)
    await raisePalm(palmLens, 'Raise a palm to stop', page.getByText(new RegExp(`^${index + 1} takes?$`)))
  }

  await editor.press('Next', 'Captions', 'Generate')
  await saveKey(page, 'Speech', ai)
  await editor.press('Go back', 'Generate')
  await expect(page.getByRole('list', { name: 'Caption lines' })).toContainText('Americans')
  expect(ai.uploads).toHaveLength(1)
  await editor.press('Go back', 'Export')
  const { file } = await editor.exportAndSave()
  await ai.close()

  execFileSync(sharedTool('check-reel'), [file])

  const { captionLines, clips } = await app.readProject()
  const lineOfEachWord = captionLines.flatMap(({ words }) => words.map(() => words.map(({ w }) => w)))
  const heard = heardIn(readSound(file, RATE), phrases)
  const sampled = heard.map((word, index) => ({ ...word, line: lineOfEachWord[index] })).filter(({ start, end }) => end - start > 0.3)
  expect(lineOfEachWord).toHaveLength(heard.length)
  expect(sampled.map(({ start, end, line }) => highlightedWord(readFrame(file, (start + end) * 500), line))).toEqual(sampled.map(({ w }) => w))

  // Just before each cut, the palm that stopped the take must be gone.
  const references = {
    'front, mirrored': readFrame(portrait('mp4', scenes.front, 'hflip'), 1000),
    back: readFrame(scenes.back, 1000),
    palm: readFrame(palm, 0)
  }
  const ends = clips.map((_, index) => clips.slice(0, index + 1).reduce((sum, { inMs, outMs }) => sum + outMs - inMs, 0))
  const lastFrames = ends.map(endMs => readFrame(file, endMs - 100))
  expect(lastFrames.map(frame => closestPicture(frame, references, UPPER_LEFT))).toEqual(['front, mirrored', 'back', 'back'])
  const inBubble = portrait('mp4', scenes.front, 'hflip,crop=360:360,scale=130:130,pad=360:640:208:242')
  expect(closestPicture(lastFrames[2], { back: references.back, front: readFrame(inBubble, 1000) }, BUBBLE)).toBe('front')

  await app.open()
  await expect(page.getByRole('button', { name: 'Untitled reel' })).toContainText(`0:${String(Math.floor(ends[2] / 1000 + 0.2)).padStart(2, '0')}`)
})

test('the core job by the buttons, on the sample cameras', async ({ app }) => {
  await fakeCameras(app, { front: null, back: null })
  await walkOnSamples(app)
})
