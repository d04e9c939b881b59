const RATE = 16000
const HEADER_BYTES = 44

/** One second of mono 16-bit silence. */
export function silentWav () {
  const bytes = new Uint8Array(HEADER_BYTES + 2 * RATE)
  const view = new DataView(bytes.buffer)
  for (const [at, tag] of [[0, 'RIFF'], [8, 'WAVEfmt '], [36, 'data']]) bytes.set([...tag].map(letter => letter.charCodeAt(0)), at)
  for (const [at, value] of [[4, bytes.length - 8], [16, 16], [24, RATE], [28, 2 * RATE], [40, 2 * RATE]]) view.setUint32(at, value, true)
  for (const [at, value] of [[20, 1], [22, 1], [32, 2], [34, 16]]) view.setUint16(at, value, true)
  return bytes
}
