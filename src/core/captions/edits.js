import { CaptionLine } from '@core/projects'
import { textOf } from '@core/speech/word-times'

import { captionActions } from './actions'
import { nudgeRow, rewriteRow, withWords } from './line-edits'

function addCaptions (project, { method, source, takeIds, lines }) {
  // A take may have been deleted while its captions were being made.
  const present = new Set(project.takes.map(({ id }) => id))
  const added = lines.filter(({ takeId }) => present.has(takeId)).map(line => withWords(CaptionLine(line), line.words))
  // A take in which no words were found keeps the lines that it has.
  const replaced = new Set(added.map(({ takeId }) => takeId))
  const kept = project.captionLines.filter(({ takeId }) => !replaced.has(takeId))
  const done = takeIds.filter(id => !kept.some(({ takeId }) => takeId === id))
  return project.merge({
    captionLines: kept.concat(added),
    captionTrack: added.length > 0 ? project.captionTrack.set('source', source) : project.captionTrack,
    captionedBy: { ...project.captionedBy, ...Object.fromEntries(done.map(id => [id, method])) }
  })
}

function applySync (lines, synced) {
  const wordsById = new Map(synced.map(({ id, words }) => [id, words]))
  return lines.map(line => {
    const words = wordsById.get(line.id)
    // An undo in the meantime may have changed the text.
    return words && textOf(words) === textOf(line.words) ? line.merge({ words, estimated: false }) : line
  })
}

export function captionEdits (project, { type, payload }) {
  switch (type) {
    case captionActions.CAPTIONS_MADE:
      return addCaptions(project, payload)
    case captionActions.CAPTIONS_SYNCED:
      return project.update('captionLines', lines => applySync(lines, payload.lines))
    case captionActions.CAPTION_TRACK_CHANGED:
      return project.mergeIn(['captionTrack'], payload.change)
    case captionActions.LINE_REWRITTEN:
      return rewriteRow(project, payload.row, payload.text)
    case captionActions.LINE_NUDGED:
      return nudgeRow(project, payload.row, payload.direction)
    default:
      return project
  }
}
