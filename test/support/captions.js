// Opens the Captions screen on a stored reel, and finds the spoken word in a picture.
const { expect, test: base } = require('./app')
const { startAiServer } = require('./ai-server')
const { saveKey } = require('./keys')
const { makeVideo, mean } = require('./media')
const { speech } = require('./sample-speech')
const { seedProject } = require('./seed')

const OFFLINE = "Can't reach caption service — check connection and try again"

const test = base.extend({
  ai: async ({ app }, use) => {
    const ai = await startAiServer()
    app.allow(ai.address)
    await use(ai)
    await ai.close()
  }
})

/** Stores a reel of one take of the sample speech and opens it in Captions. With `ai`, saves its key as the speech key. */
async function openCaptions (app, { ai, ...take } = {}) {
  const project = await seedProject(app, { takes: [{ front: makeVideo({ picture: 'color=0x203050', sound: speech.file, seconds: 9.5 }), ...take }] })
  await app.openReel(project.title)
  await app.button('Captions').click()
  if (ai) {
    await app.button('Keys').click()
    await saveKey(app.page, 'Speech', ai)
    await app.button('Go back').click()
  }
  return project
}

const captionRows = page => page.getByRole('list', { name: 'Caption lines' }).getByRole('listitem')

const isHighlight = ([red, green, blue]) => red > 200 && green > 170 && blue < 130

/** The middle `{ x, y }` (0..1) of the default highlight colour among `pixelsIn`'s pixels, or null. */
function findHighlight (pixels) {
  const lit = pixels.filter(isHighlight)
  return lit.length > 0 ? { x: mean(lit.map(pixel => pixel[3])), y: mean(lit.map(pixel => pixel[4])) } : null
}

module.exports = { OFFLINE, captionRows, expect, findHighlight, openCaptions, test }
