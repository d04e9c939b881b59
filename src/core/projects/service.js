/** Stored projects. Calls run one at a time, so that nothing reads a project in the middle of its save. */
import { files } from '@core/files'
import { records } from '@core/records'
import { damaged, decode, encode } from '@core/records/format'
import { PROJECTS_FOLDER, projectFolder } from '@core/reel/paths'
import { makeTimeline } from '@core/reel/timeline'
import { createQueue } from '@core/utils'

import { fromDocument, toDocument } from './document'
import { holdsFootage } from './footage'
import { readNewest, writeNext } from './versioned-file'

const inTurn = createQueue()

// The project as it was last read or written, so that a save writes only what has changed since.
let stored = null

async function readDocument (id) {
  const text = await readNewest(id)
  if (text === null) throw damaged()
  return decode(text)
}

async function withRecords (document) {
  const [script, look] = await Promise.all([records.read(`script/${document.id}`), records.read(`look/${document.id}`)])
  return fromDocument(document, { script, look })
}

async function summarize (project, updatedAt) {
  const { id, title, takes, clips, script, coverPath } = project
  const timeline = makeTimeline(takes, clips)
  const opening = takes.find(take => take.id === timeline.clips[0]?.takeId)
  return {
    id,
    title,
    updatedAt,
    durationMs: timeline.durationMs,
    coverPath: coverPath ?? opening?.thumbnailPath ?? null,
    blank: takes.isEmpty() && !title && !script.text.trim() && !await holdsFootage(id)
  }
}

async function describe (id) {
  try {
    const document = await readDocument(id)
    // The script matters here only to tell whether a reel without takes is blank.
    return await summarize(document.takes?.length > 0 ? fromDocument(document) : await withRecords(document), document.updatedAt)
  } catch (error) {
    // Killed before its first save was done: there was nothing in it yet.
    const blank = error.code === 'damaged' && await readNewest(id) === null && !await holdsFootage(id)
    return { id, blank, problem: error.message }
  }
}

async function write (project, before) {
  const updatedAt = new Date().toISOString()
  for (const part of ['script', 'look']) {
    if (project[part] !== before?.[part]) await records.write(`${part}/${project.id}`, project[part])
  }
  await writeNext(project.id, encode(toDocument(project, updatedAt)))
  return summarize(project, updatedAt)
}

export const projectService = {
  /** A summary of each project. One that cannot be read has `problem`, a sentence that says why. */
  list: () => inTurn(async () => Promise.all((await files.list(PROJECTS_FOLDER)).map(describe))),

  describe: id => inTurn(() => describe(id)),

  /** Reads the project that is about to be edited. `prepare` may mend it; that alone is not saved. */
  open: (id, prepare) => inTurn(async () => {
    const opened = await prepare(await withRecords(await readDocument(id)))
    stored = opened.project
    return opened
  }),

  /** Resolves with the new summary, or with null when nothing had changed. */
  save: project => inTurn(async () => {
    if (project === stored) return null
    const summary = await write(project, stored?.id === project.id ? stored : null)
    stored = project
    return summary
  }),

  /** Changes a project that is not open. */
  change: (id, edit) => inTurn(async () => {
    const project = await withRecords(await readDocument(id))
    return write(edit(project), project)
  }),

  remove: id => inTurn(async () => {
    await files.remove(projectFolder(id))
    await Promise.all(['script', 'look'].map(part => records.remove(`${part}/${id}`)))
  })
}
