// A 10-bit HLG video of known colours, worked out from ITU-R BT.2100 with SDR white at BT.2408's 203 nits.
// ffmpeg's own conversion applies HLG's system gamma to each channel rather than to luminance, which dulls colours.
const { made } = require('./media')

const TO_BT2020 = [[0.6274, 0.3293, 0.0433], [0.0691, 0.9195, 0.0114], [0.0164, 0.0880, 0.8956]]
const LUMA = [0.2627, 0.6780, 0.0593]
const SYSTEM_GAMMA = 1.2
const WHITE_OF_PEAK = 203 / 1000

const dot = (weights, values) => weights.reduce((sum, weight, index) => sum + weight * values[index], 0)
const fromSrgb = level => level <= 10 ? level / 255 / 12.92 : ((level / 255 + 0.055) / 1.055) ** 2.4
const toSignal = light => light <= 1 / 12 ? Math.sqrt(3 * light) : 0.17883277 * Math.log(12 * light - 0.28466892) + 0.55991073

function toYuv (srgb) {
  const display = TO_BT2020.map(row => WHITE_OF_PEAK * dot(row, srgb.map(fromSrgb)))
  const signal = display.map(light => toSignal(light * dot(LUMA, display) ** (1 / SYSTEM_GAMMA - 1)))
  const luma = dot(LUMA, signal)
  return [64 + 876 * luma, 512 + 896 * (signal[2] - luma) / 1.8814, 512 + 896 * (signal[0] - luma) / 1.4746].map(Math.round)
}

/** Bands of these sRGB colours, from the top down. */
function makeHlg (colours) {
  const plane = index => `'${colours.map((colour, band) => `eq(floor(Y/H*${colours.length}),${band})*${toYuv(colour)[index]}`).join('+')}'`
  return made('mp4', '-f', 'lavfi', '-i', `nullsrc=s=180x320:d=0.1:r=30,format=yuv420p10le,geq=lum=${plane(0)}:cb=${plane(1)}:cr=${plane(2)}`,
    '-c:v', 'libx264', '-color_primaries', 'bt2020', '-color_trc', 'arib-std-b67', '-colorspace', 'bt2020nc')
}

module.exports = { makeHlg }
