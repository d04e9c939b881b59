/**
 * A patch is plain JSON that holds new values by key, and says nothing of the rest of the project:
 *
 *   'look.clearSkin': 40      a field
 *   'clips/<id>': { … }       an item of a list, or null when it is gone
 *   'clips': ['<id>', …]      a list's order, only when that has changed
 *
 * Takes are never in one. So a take recorded after the patch was made keeps its clips, and those of a deleted take stay gone.
 */
import { List, Record, is } from 'immutable'

import { CaptionLine, Clip, TextOverlay, Voiceover } from '@core/projects'

const LISTS = { clips: Clip, captionLines: CaptionLine, overlays: TextOverlay, 'audio.voiceovers': Voiceover }
const EDITED = ['clips', 'mirrorFront', 'look', 'captionTrack', 'captionLines', 'captionedBy', 'overlays', 'audio', 'coverTimeMs']

const byId = list => new Map(list.map(item => [item.id, item]))

function diffList (key, from, to) {
  const [before, after] = [byId(from), byId(to)]
  const isReordered = from.size !== to.size || from.some((item, index) => item.id !== to.get(index).id)
  return [
    ...(isReordered ? [[key, [...after.keys()]]] : []),
    ...[...before.keys()].filter(id => !after.has(id)).map(id => [`${key}/${id}`, null]),
    ...[...after].filter(([id, item]) => !is(item, before.get(id))).map(([id, item]) => [`${key}/${id}`, item.toObject()])
  ]
}

function diff (key, from, to) {
  if (from === to) return []
  if (key in LISTS) return diffList(key, from, to)
  if (!Record.isRecord(to)) return [[key, to]]
  return [...to].flatMap(([name, value]) => diff(`${key}.${name}`, from.get(name), value))
}

/** The patch that turns one project into the other. */
export const makePatch = (from, to) => Object.fromEntries(EDITED.flatMap(key => diff(key, from[key], to[key])))

function patchList (list, key, patch, takeIds) {
  const items = byId(list)
  for (const [name, fields] of Object.entries(patch)) {
    if (!name.startsWith(`${key}/`)) continue
    if (fields && (!fields.takeId || takeIds.has(fields.takeId))) items.set(fields.id, LISTS[key](fields))
    else items.delete(name.slice(key.length + 1))
  }
  const order = new Set([...(patch[key] ?? []), ...items.keys()])
  return List([...order].flatMap(id => items.get(id) ?? []))
}

export function applyPatch (project, patch) {
  const takeIds = new Set(project.takes.map(take => take.id))
  const keys = new Set(Object.keys(patch).map(key => key.split('/')[0]))
  return [...keys].reduce((patched, key) => patched.updateIn(key.split('.'), value =>
    key in LISTS ? patchList(value, key, patch, takeIds) : patch[key]), project)
}

export const isEmptyPatch = patch => Object.keys(patch).length === 0
