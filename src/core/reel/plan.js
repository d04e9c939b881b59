// The plan is plain JSON that says all that the engine needs to draw and mix a reel. Its times are reel times.
import { facesPath, soundPath } from './paths'
import { anchorSpan, anchorTime, makeTimeline } from './timeline'
import { placeLines } from './words'

const planFile = (path, facts, offsetMs, wantMirrored) =>
  path ? { path, width: facts.width, height: facts.height, offsetMs, flip: facts.mirrored !== wantMirrored } : null

/** A file shows the take's time `t` at its own time `t - offsetMs`. */
const planTake = (take, mirrorFront) => ({
  id: take.id,
  mode: take.mode,
  durationMs: take.durationMs,
  front: planFile(take.frontFileUri, take.front, 0, mirrorFront),
  back: planFile(take.backFileUri, take.back, take.backOffsetMs, false),
  soundPath: soundPath(take),
  facesPath: take.facesTracked ? facesPath(take) : null,
  layoutEvents: take.layoutEvents
})

function planFootage (allTakes, timeline, mirrorFront) {
  const takes = [...allTakes].filter(take => timeline.clipsByTake.has(take.id))
  return {
    durationMs: timeline.durationMs,
    fps: takes.length > 0 && takes.every(take => take.fps === 60) ? 60 : 30,
    takes: Object.fromEntries(takes.map(take => [take.id, planTake(take, mirrorFront)])),
    clips: timeline.clips
  }
}

export function makePlan (project, timeline = makeTimeline(project.takes, project.clips)) {
  const { style, font, colour, sizePt, positionPct } = project.captionTrack
  const anchored = items => timeline.clips.length > 0 ? [...items] : []
  return {
    ...planFootage(project.takes, timeline, project.mirrorFront),
    captions: { style, font, colour, sizePt, positionPct, lines: placeLines(timeline, project.captionLines) },
    overlays: anchored(project.overlays).map(({ id, text, x, y, font, colour, start, end }) =>
      ({ id, text, x, y, font, colour, ...anchorSpan(timeline, start, end) })),
    look: { clearSkin: project.look.clearSkin, reelLook: project.look.reelLook },
    sound: {
      cleanup: project.audio.cleanup,
      voiceovers: anchored(project.audio.voiceovers).map(({ id, fileUri, start, durationMs }) =>
        ({ id, path: fileUri, startMs: anchorTime(timeline, start), durationMs }))
    }
  }
}

/** One whole take as the camera showed it, for thumbnails and Ghost. */
export function takePlan (take) {
  const whole = { id: take.id, takeId: take.id, inMs: 0, outMs: take.durationMs, speed: 1, volumePct: 100 }
  return {
    ...planFootage([take], makeTimeline([take], [whole]), true),
    captions: { lines: [] },
    overlays: [],
    look: { clearSkin: 0, reelLook: 0 },
    sound: { cleanup: false, voiceovers: [] }
  }
}
