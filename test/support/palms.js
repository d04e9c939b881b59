// Plays pictures and videos to the app's own palm search and rules, with the real models, on a simulated clock.
const { readdirSync } = require('node:fs')

require('./source')
const { palmActions } = require('../../src/core/palm/actions')
const { finishedHold } = require('../../src/core/palm/hold')
const { palmReducer } = require('../../src/core/palm/reducer')
const { beginLook, createPalmSearch, endLook, isLooking, nextRun, restAfter, takeOutputs } = require('../../src/core/vision/palm-search')
const { fromImageData } = require('../../src/core/vision/picture')
const { ffmpeg } = require('./media')
const { runModel } = require('./models')
const { sharedData } = require('./shared-data')

const LOOK_MS = restAfter(0)
const STILL_LOOKS = Math.round(2000 / LOOK_MS)

const sharedFiles = (...folder) => readdirSync(sharedData(...folder)).map(name => sharedData(...folder, name))

/** Every frame that ffmpeg makes of these arguments, as pictures. */
function readPictures (...args) {
  const bytes = ffmpeg(...args, '-pix_fmt', 'rgba', '-c:v', 'pam', '-f', 'image2pipe', '-')
  const [header, width, height] = /^P7\nWIDTH (\d+)\nHEIGHT (\d+).*?ENDHDR\n/s.exec(bytes.toString('latin1', 0, 200))
  const each = header.length + 4 * width * height
  return Array.from({ length: bytes.length / each }, (_, index) => fromImageData({
    data: new Uint8Array(bytes.subarray(index * each + header.length, (index + 1) * each)),
    width: Number(width),
    height: Number(height)
  }))
}

function look (search, picture) {
  beginLook(search, picture)
  while (isLooking(search)) {
    const { name, input } = nextRun(search)
    takeOutputs(search, runModel(name, input))
  }
  return endLook(search)
}

/** The times at which the palm counts, in pictures that are a look apart. `isOver(sighting, triggers)` ends it early. */
function findTriggers (pictures, isOver = () => false) {
  const search = createPalmSearch()
  const triggers = []
  let state
  for (const [index, picture] of pictures.entries()) {
    const sighting = { at: index * LOOK_MS, ...look(search, picture) }
    state = palmReducer(state, palmActions.sighted(sighting, 'idle'))
    const hold = finishedHold(state.holds)
    if (hold) {
      triggers.push(sighting.at)
      state = palmReducer(state, palmActions.raised(hold.raisedAt))
    }
    if (isOver(sighting, triggers)) break
  }
  return triggers
}

/** Whether a picture, shown for two seconds, counts as a palm. Once it is clear, more looks would only repeat. */
const triggersOn = picture =>
  findTriggers(Array(STILL_LOOKS).fill(picture), ({ isClear }, triggers) => isClear || triggers.length > 0).length > 0

const triggersInVideo = file => findTriggers(readPictures('-i', file, '-vf', `fps=1000/${LOOK_MS}`))

module.exports = { look, readPictures, sharedFiles, triggersInVideo, triggersOn }
