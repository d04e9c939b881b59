import { navigationActions } from '@core/navigation'
import { updateById } from '@core/projects'
import { clamp } from '@core/reel/numbers'

import { timelineActions } from './actions'
import { MOST_VOLUME_PCT, SPEEDS, moveClip, removeClip, splitClips, trimClip } from './clips'
import { cutPauses } from './pause-cuts'

export function timelineEdits (project, { type, payload }) {
  const editClip = edit => project.update('clips', clips => updateById(clips, payload.id, edit))

  switch (type) {
    case timelineActions.CLIP_TRIMMED:
      return editClip(clip => trimClip(project, clip, payload.edge, payload.sourceMs))
    case timelineActions.CLIP_SPLIT:
      return project.set('clips', splitClips(project, payload.reelMs, payload.newId))
    case timelineActions.CLIP_REMOVED:
      return project.set('clips', removeClip(project, payload.id))
    case timelineActions.CLIP_MOVED:
      return project.set('clips', moveClip(project.clips, payload.id, payload.ontoId))
    case timelineActions.SPEED_SET:
      return SPEEDS.includes(payload.speed) ? editClip(clip => clip.set('speed', payload.speed)) : project
    case timelineActions.VOLUME_SET:
      return editClip(clip => clip.set('volumePct', clamp(Math.round(payload.volumePct), 0, MOST_VOLUME_PCT)))
    case timelineActions.MIRROR_SET:
      return project.set('mirrorFront', payload.isOn)
    case timelineActions.CLEANUP_SET:
      return project.setIn(['audio', 'cleanup'], payload.isOn)
    case timelineActions.PAUSES_CUT:
      return cutPauses(project, payload)
    case navigationActions.SCREEN_SHOWN:
      return payload.screen === 'Editor' && project.status === 'recording' ? project.set('status', 'editing') : project
    default:
      return project
  }
}
