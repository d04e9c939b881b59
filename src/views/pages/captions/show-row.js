import { previewActions } from '@core/preview'

// The frame at a line's very start may be the last one before it.
const INTO_LINE_MS = 40

/** The action that brings a row's first word into the preview. */
export const showRow = ({ startMs, endMs }) => previewActions.seek(Math.min(startMs + INTO_LINE_MS, (startMs + endMs) / 2))

/** The place of the row that shows at a time, or -1. */
export const rowAt = (rows, timeMs) => rows.findLastIndex(({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs)
