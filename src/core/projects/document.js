// Turns a Project into the JSON of its file, and back. Its script and look are stored apart, as small records.
import { List } from 'immutable'

import { damaged } from '@core/records/format'
import { LAYOUTS } from '@core/reel/geometry'

import { AiDraft, AudioEdit, CaptionLine, CaptionTrack, Clip, Look, Project, Script, Take, TextOverlay, Voiceover } from './entities'

export function toDocument (project, updatedAt) {
  const { script, look, ...fields } = project.toObject()
  return { ...fields, updatedAt, scriptId: script.id }
}

const isAnchor = anchor => Number.isFinite(anchor?.atMs)
const isTake = take => take.id && take.projectId && take.durationMs > 0 && (take.frontFileUri || take.backFileUri) &&
  (!take.frontFileUri || take.front) && (!take.backFileUri || take.back) && take.layoutEvents.every(({ layout }) => layout in LAYOUTS)
const isClip = clip => clip.id && clip.inMs >= 0 && clip.outMs > clip.inMs && clip.speed > 0
const isLine = line => line.words.every(({ w, startMs, endMs }) => typeof w === 'string' && endMs >= startMs)

const isWhole = project => project.id && typeof project.title === 'string' &&
  project.takes.every(isTake) && project.clips.every(isClip) && project.captionLines.every(isLine) &&
  project.overlays.every(({ start, end }) => isAnchor(start) && isAnchor(end)) &&
  project.audio.voiceovers.every(({ start }) => isAnchor(start))

const listOf = (Entity, rows) => List(rows.map(row => Entity(row)))

/** Throws 'damaged' for JSON that is not a whole project. */
export function fromDocument (document, { script, look } = {}) {
  try {
    const project = Project({
      ...document,
      takes: listOf(Take, document.takes),
      clips: listOf(Clip, document.clips),
      look: Look(look ?? {}),
      script: Script(script ?? { id: document.scriptId }),
      captionTrack: CaptionTrack(document.captionTrack),
      captionLines: listOf(CaptionLine, document.captionLines),
      overlays: listOf(TextOverlay, document.overlays),
      audio: AudioEdit({ ...document.audio, voiceovers: listOf(Voiceover, document.audio.voiceovers) }),
      draft: document.draft && AiDraft(document.draft)
    })
    if (!isWhole(project)) throw new Error('A field is absent or out of range')
    return project
  } catch (error) {
    throw damaged(error)
  }
}
