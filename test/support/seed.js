// Builds and stores a project without recording one.
const { randomUUID } = require('node:crypto')
const { readFileSync } = require('node:fs')
const path = require('node:path')

require('./source')
const { fromDocument, toDocument } = require('../../src/core/projects/document')
const { encode } = require('../../src/core/records/format')
const { projectFile, takeFile } = require('../../src/core/reel/paths')
const { probe } = require('./media')

const probed = new Map()
const factsOf = file => probed.get(file) ?? probed.set(file, probe(file)).get(file)

/** A caption line whose words share the time between `startMs` and `endMs` evenly. */
function evenLine (text, startMs, endMs) {
  const each = (endMs - startMs) / text.split(' ').length
  return { text, words: text.split(' ').map((w, index) => ({ w, startMs: startMs + index * each, endMs: startMs + (index + 1) * each })) }
}

function buildTake (projectId, { front, back, lines = [], clips, ...fields }) {
  const take = { id: randomUUID(), projectId, mode: front && back ? 'dual' : front ? 'selfie' : 'back', durationMs: Math.round(factsOf(front ?? back).video.duration * 1000) }
  const media = {}
  for (const [lens, file] of Object.entries({ front, back })) {
    if (!file) continue
    const { width, height } = factsOf(file).video
    take[`${lens}FileUri`] = takeFile(take, lens + path.extname(file))
    take[lens] = { width, height, mirrored: lens === 'front' }
    media[take[`${lens}FileUri`]] = file
  }
  const own = row => ({ id: randomUUID(), takeId: take.id, ...row })
  return { take: { ...take, ...fields }, media, lines: lines.map(own), clips: (clips ?? [{ inMs: 0, outMs: take.durationMs }]).map(own) }
}

/**
 * `{ project, media }`, where `media` maps each of the app's paths to a file on disk. Each of `takes` has `front`,
 * `back` or both (video files, which are shown unflipped), and may have `lines` (see evenLine), `clips` (`{ inMs, outMs, … }`)
 * and fields of a Take. The rest are fields of the stored project; `change` edits the finished Record.
 */
function buildProject ({ takes = [], script, look, change = project => project, ...fields } = {}) {
  const id = randomUUID()
  const built = takes.map(take => buildTake(id, take))
  const project = fromDocument({
    id,
    title: 'Test reel',
    createdAt: new Date().toISOString(),
    status: 'editing',
    takes: built.map(({ take }) => take),
    clips: built.flatMap(({ clips }) => clips),
    captionLines: built.flatMap(({ lines }) => lines),
    overlays: [],
    audio: { voiceovers: [] },
    draft: null,
    ...fields
  }, { script: { id: randomUUID(), ...script }, look })
  return { project: change(project), media: Object.assign({}, ...built.map(({ media }) => media)) }
}

/** Stores what buildProject makes, before the app is opened. Returns the Project. */
async function storeProject (app, { project, media }) {
  for (const [stored, file] of Object.entries(media)) await app.writeFile(stored, readFileSync(file))
  for (const part of ['script', 'look']) await app.writeRecord(`${part}/${project.id}`, encode(project[part]))
  await app.writeFile(projectFile(project.id, 'project.1.json'), encode(toDocument(project, project.createdAt)))
  return project
}

const seedProject = (app, description) => storeProject(app, buildProject(description))

/** Stores settings, such as `{ palmEnabled: false }`, before the app is opened. */
const seedSettings = (app, settings) => app.writeRecord('settings', encode(settings))

module.exports = { buildProject, evenLine, seedProject, seedSettings, storeProject }
