/** Text sizes are points on a frame this wide, whatever the size of the picture. */
export const FRAME_WIDTH_PT = 360

/** No text comes nearer than this to the frame's edge. */
export const TEXT_MARGIN_PT = 18

export const FONTS = [
  { id: 'montserrat', label: 'Montserrat' },
  { id: 'poppins', label: 'Poppins' },
  { id: 'inter', label: 'Inter' },
  { id: 'anton', label: 'Anton' },
  { id: 'bebas-neue', label: 'Bebas Neue' }
]

export const FONT_OPTIONS = FONTS.map(({ id, label }) => ({ value: id, label }))

export const CAPTION_STYLES = [
  { id: 'pop', label: 'Pop' },
  { id: 'box', label: 'Box' },
  { id: 'karaoke', label: 'Karaoke' },
  { id: 'minimal', label: 'Minimal' },
  { id: 'bold-outline', label: 'Bold Outline' }
]

export const CAPTION_SIZE_PT = { min: 24, max: 96 }
export const CAPTION_POSITION_PCT = { min: 10, max: 90 }

/** An overlay is centred on its x and y, wraps at `wrapPt`, and is kept inside the frame. */
export const OVERLAY_TEXT = { sizePt: 22, wrapPt: 270 }
