// The search and the rules on real pictures. `npm run bench -- palm` goes through all of them.
const { expect, test } = require('@playwright/test')

const { closeModels } = require('../support/models')
const { readPictures, sharedFiles, triggersInVideo, triggersOn } = require('../support/palms')
const { NO_SHARED_DATA, hasSharedData, sharedData } = require('../support/shared-data')

test.skip(!hasSharedData, NO_SHARED_DATA)
test.afterAll(closeModels)

/** A portrait frame with each `[file, side, x, y]` of the hands pasted on. */
function frameWith (...hands) {
  const pasted = hands.map(([, side, x, y], index) => `[${index}]scale=${side}:-1[hand${index}];[on${index}][hand${index}]overlay=${x}:${y}[on${index + 1}]`)
  const inputs = hands.flatMap(([file]) => ['-i', sharedData('hands', file)])
  return readPictures(...inputs, '-filter_complex', ['color=gray:540x960[on0]', ...pasted].join(';'), '-map', `[on${hands.length}]`, '-frames:v', 1)[0]
}

test('every palm counts', () => {
  expect(sharedFiles('hands', 'palm').filter(file => !triggersOn(readPictures('-i', file)[0]))).toEqual([])
})

test('the nearest gestures do not', () => {
  const near = sharedFiles('hands', 'other').filter(file => /four|stop_inv|grabbing|_ok|17d804b5/.test(file))
  expect(near).toHaveLength(11)
  expect(near.filter(file => triggersOn(readPictures('-i', file)[0]))).toEqual([])
})

test('a palm counts among other hands, though it is the smallest', () => {
  const others = [['other/studio_four.jpg', 260, 0, 100], ['other/studio_stop_inv.jpg', 260, 280, 100], ['other/studio_fist.jpg', 260, 0, 400]]
  expect(triggersOn(frameWith(...others))).toBe(false)
  expect(triggersOn(frameWith(...others, ['palm/studio_palm.jpg', 140, 340, 440]))).toBe(true)
})

test('a palm at 6 % of the frame’s height counts at the top, in the middle and at the bottom', () => {
  for (const y of [0, 400, 700]) expect(triggersOn(frameWith(['palm/wild_palm_r1c0.jpg', 300, 120, y])), `at ${y}`).toBe(true)
})

test('a held palm counts once, and neither a gesturing nor a hanging hand does', () => {
  const [at, ...again] = triggersInVideo(sharedData('video/fist_palm_peace.mp4'))
  expect(at).toBeGreaterThanOrEqual(2800)
  expect(at).toBeLessThan(3400)
  expect(again).toEqual([])
  for (const name of ['face_gesturing', 'hand_hanging']) expect(triggersInVideo(sharedData(`video/${name}.mp4`)), name).toEqual([])
})
