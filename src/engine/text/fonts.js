const loading = new Map()

const familyOf = font => `reel-${font}`

/** The value for `ctx.font`. Emoji and other scripts fall through to the system's fonts, in bold to match ours. */
export const fontAt = (font, sizePt) => `bold ${sizePt}px "${familyOf(font)}", sans-serif`

async function addFont (host, font) {
  const face = new FontFace(familyOf(font), await host.asset(`fonts/${font}.ttf`), { weight: 'bold' })
  const { fonts } = globalThis.document ?? globalThis
  fonts.add(await face.load())
}

function loadOnce (host, font) {
  if (!loading.has(font)) {
    loading.set(font, addFont(host, font).catch(error => {
      loading.delete(font)
      throw error
    }))
  }
  return loading.get(font)
}

/** Loads the fonts that the plan's text uses. Cheap to call again. */
export async function loadFonts (host, { captions, overlays }) {
  const users = captions.lines.length > 0 ? [captions, ...overlays] : overlays
  await Promise.all(users.map(({ font }) => loadOnce(host, font)))
}
