import { TextOverlay, updateById } from '@core/projects'
import { anchorAt, anchorSpan, makeTimeline } from '@core/reel/timeline'

import { overlayActions } from './actions'
import { USUAL_LENGTH_MS, freePlace, keepInFrame, textFault, tidyText, withEdge } from './rules'

const anchorsFor = (timeline, { startMs, endMs }) => ({ start: anchorAt(timeline, startMs), end: anchorAt(timeline, endMs, 'end') })

function newOverlay ({ takes, clips, overlays }, { id, text, reelMs }) {
  const timeline = makeTimeline(takes, clips)
  const span = withEdge({ startMs: reelMs, endMs: reelMs + USUAL_LENGTH_MS }, 'start', reelMs, timeline.durationMs)
  const others = [...overlays].map(({ y, start, end }) => ({ y, ...anchorSpan(timeline, start, end) }))
  return TextOverlay({ id, text: tidyText(text), y: freePlace(span, others), ...anchorsFor(timeline, span) })
}

function timeOverlay ({ takes, clips }, overlay, { edge, reelMs }) {
  const timeline = makeTimeline(takes, clips)
  return overlay.merge(anchorsFor(timeline, withEdge(anchorSpan(timeline, overlay.start, overlay.end), edge, reelMs, timeline.durationMs)))
}

function changeOverlay (overlay, change) {
  const changed = overlay.merge(change)
  if (textFault(changed.text)) return overlay
  return changed.merge({ text: tidyText(changed.text), x: keepInFrame(changed.x), y: keepInFrame(changed.y) })
}

export function overlayEdits (project, { type, payload }) {
  const editOverlay = edit => project.update('overlays', overlays => updateById(overlays, payload.id, edit))

  switch (type) {
    case overlayActions.OVERLAY_ADDED:
      return project.update('overlays', overlays => overlays.push(newOverlay(project, payload)))
    case overlayActions.OVERLAY_CHANGED:
      return editOverlay(overlay => changeOverlay(overlay, payload.change))
    case overlayActions.OVERLAY_TIMED:
      return editOverlay(overlay => timeOverlay(project, overlay, payload))
    case overlayActions.OVERLAY_REMOVED:
      return project.update('overlays', overlays => overlays.filter(({ id }) => id !== payload.id))
    default:
      return project
  }
}
