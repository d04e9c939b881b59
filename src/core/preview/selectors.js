import { getTimeline } from '@core/projects'

export const getPreview = state => state.preview
export const getIsPlaying = state => state.preview.isPlaying

/** Changes ten times a second while the reel plays. To move something smoothly, use `usePlayhead`. */
export const getPlayheadMs = state => Math.min(state.preview.playheadMs, getTimeline(state).durationMs)

/** Null, or why the preview cannot be shown. */
export const getPreviewError = state => state.preview.error
