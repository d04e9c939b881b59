import { soundPath } from '@core/reel/paths'
import { groupIntoLines } from '@core/speech/lines'
import { hasOtherScript } from '@core/speech/writing-system'
import { failure, newId } from '@core/utils'

/** A take as the engine's sound jobs take it. */
export const soundOf = take => ({ id: take.id, path: take.frontFileUri ?? take.backFileUri, soundPath: soundPath(take) })

export const linesOf = (takeId, words, estimated) =>
  groupIntoLines(words).map(words => ({ id: newId(), takeId, words, estimated }))

export function requireLatin (text, message) {
  if (hasOtherScript(text)) throw failure('other-script', message)
}
