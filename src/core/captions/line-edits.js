// The creator edits a row: the words of a line that the reel shows. Its cut words stay as they are, in case the cut is undone.
import { clipAt, makeTimeline } from '@core/reel/timeline'
import { placeLines } from '@core/reel/words'
import { splitWords } from '@core/speech/lines'
import { romanize } from '@core/speech/romanize'
import { extentOf, shiftWords, spreadOver, textOf, tidyTimes, wordsOf } from '@core/speech/word-times'

const NUDGE_MS = 100

export const withWords = (line, words) => line.merge({ words, text: textOf(words) })

/** Where each part of a line is in the reel, and the indexes of the words that it shows. */
function partsOf (timeline, { id, takeId, words }) {
  const numbered = { id, takeId, words: words.map((word, index) => ({ ...word, w: index })) }
  return placeLines(timeline, [numbered]).map(({ startMs, words }) => ({ startMs, shown: words.map(({ w }) => w) }))
}

const countShown = parts => parts.reduce((sum, { shown }) => sum + shown.length, 0)

/** `edit(line, part, timeline)` returns the new line, or null to remove it. */
function editRow (project, row, edit) {
  const at = project.captionLines.findIndex(({ id }) => id === row.id)
  if (at < 0) return project
  const line = project.captionLines.get(at)
  const timeline = makeTimeline(project.takes, project.clips)
  const part = partsOf(timeline, line)[row.part]
  const edited = part ? edit(line, part, timeline) : line
  return project.update('captionLines', lines => edited ? lines.set(at, edited) : lines.delete(at))
}

/** The new words share the row's time by character length. */
export const rewriteRow = (project, row, text) => editRow(project, row, (line, { shown }) => {
  const texts = wordsOf(romanize(text))
  if (texts.join(' ') === textOf(shown.map(index => line.words[index]))) return line

  const spans = splitWords(shown, (index, next) => next > index + 1).map(run => extentOf(run.map(index => line.words[index])))
  const written = tidyTimes(spreadOver(texts, spans), extentOf(spans))
  const words = [...line.words.filter((_, index) => !shown.includes(index)), ...written].sort((a, b) => a.startMs - b.startMs)
  return words.length > 0 ? withWords(line, words).merge({ edited: true, estimated: texts.length > 1 || line.estimated }) : null
})

/** Moves a line by 0.1 s of the reel, but not before its take begins, nor so far that a cut hides one of its words. */
export const nudgeRow = (project, row, direction) => editRow(project, row, (line, { startMs }, timeline) => {
  const byMs = Math.max(direction * NUDGE_MS * clipAt(timeline.clips, startMs).speed, -line.words[0].startMs)
  const moved = line.merge({ words: shiftWords(line.words, byMs), edited: true })
  return byMs === 0 || countShown(partsOf(timeline, moved)) < countShown(partsOf(timeline, line)) ? line : moved
})
