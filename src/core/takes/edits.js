import { takeActions } from './actions'

// The lists in which a take has rows, and the field that names it there.
const OWNED = { takes: 'id', clips: 'takeId', captionLines: 'takeId' }

const changeLists = (project, change) => Object.entries(OWNED)
  .reduce((changed, [list, key]) => changed.update(list, rows => change(rows, key, list)), project)

export const withTake = (project, take, clip) =>
  project.takes.some(({ id }) => id === take.id) ? project : project.merge({ takes: project.takes.push(take), clips: project.clips.push(clip) })

/** A take with its clips and caption lines, each as `[index, row]`, so that they can be put back where they were. */
export const partsOf = (project, take) => ({
  take,
  rows: Object.fromEntries(Object.entries(OWNED).map(([list, key]) =>
    [list, [...project[list].entries()].filter(([, row]) => row[key] === take.id)]))
})

export const withChangedTake = (project, takeId, change) =>
  project.update('takes', takes => takes.map(take => take.id === takeId ? take.merge(change) : take))

/** Ends the take's clip at `outMs`, unless the creator has moved that end already. */
export function withTrimmedTake (project, takeId, outMs) {
  const durationMs = project.takes.find(({ id }) => id === takeId)?.durationMs
  const isUntouched = clip => clip.takeId === takeId && clip.outMs === durationMs && clip.inMs < outMs
  return project.update('clips', clips => clips.map(clip => isUntouched(clip) ? clip.set('outMs', outMs) : clip))
}

export function takeEdits (project, { type, payload }) {
  switch (type) {
    case takeActions.TAKE_ADDED:
      return withTake(project, payload.take, payload.clip)
    case takeActions.TAKE_DELETED:
      return changeLists(project, (rows, key) => rows.filter(row => row[key] !== payload.take.id))
    case takeActions.TAKE_RESTORED:
      return changeLists(project, (rows, _, list) => payload.rows[list].reduce((restored, [index, row]) => restored.insert(index, row), rows))
    default:
      return project
  }
}
