import { getPlan, getProject } from '@core/projects'
import { exportBitrate } from '@core/reel/output'

export const getExport = state => state.export

export function getEstimatedBytes (state) {
  const { durationMs, fps } = getPlan(state)
  return durationMs / 1000 * exportBitrate(getExport(state).resolution, fps) / 8
}

/** The chosen cover's reel time, kept inside a reel that has since been shortened. */
export const getCoverTimeMs = state => Math.min(getProject(state).coverTimeMs ?? 0, Math.max(0, Math.floor(getPlan(state).durationMs) - 1))
