import { TextOverlay, updateById } from '@core/projects'
import { anchorAt, anchorSpan, makeTimeline } from '@core/reel/timeline'

import { overlayActions } from './actions'
import { USUAL_LENGTH_MS, keepInFrame, textFault, withEdge } from './rules'

function anchorsFor (timeline, span, edge, reelMs) {
  const { startMs, endMs } = withEdge(span, edge, reelMs, timeline.durationMs)
  return { start: anchorAt(timeline, startMs), end: anchorAt(timeline, endMs, 'end') }
}

function changeOverlay (overlay, change) {
  const changed = overlay.merge(change)
  if (textFault(changed.text)) return overlay
  return changed.merge({ text: changed.text.trim(), x: keepInFrame(changed.x), y: keepInFrame(changed.y) })
}

export function overlayEdits (project, { type, payload }) {
  const editOverlay = edit => project.update('overlays', overlays => updateById(overlays, payload.id, edit))

  switch (type) {
    case overlayActions.OVERLAY_ADDED: {
      const { id, text, reelMs } = payload
      const span = { startMs: reelMs, endMs: reelMs + USUAL_LENGTH_MS }
      const anchors = anchorsFor(makeTimeline(project.takes, project.clips), span, 'start', reelMs)
      return project.update('overlays', overlays => overlays.push(TextOverlay({ id, text: text.trim(), ...anchors })))
    }
    case overlayActions.OVERLAY_CHANGED:
      return editOverlay(overlay => changeOverlay(overlay, payload.change))
    case overlayActions.OVERLAY_TIMED: {
      const timeline = makeTimeline(project.takes, project.clips)
      return editOverlay(overlay =>
        overlay.merge(anchorsFor(timeline, anchorSpan(timeline, overlay.start, overlay.end), payload.edge, payload.reelMs)))
    }
    case overlayActions.OVERLAY_REMOVED:
      return project.update('overlays', overlays => overlays.filter(({ id }) => id !== payload.id))
    default:
      return project
  }
}
