import { ladderFor } from './ladder'
import { FULL_HD, HD, QUALITIES, capDual, closestQuality, describeQuality, qualityOptions, resolutionOf } from './quality'

const BEST = QUALITIES[0]
const UHD = { ...FULL_HD, resolution: '4k' }
const SMOOTH = { ...FULL_HD, fps: 60 }

test('the closest quality never asks for more than was wanted, unless nothing is lighter', () => {
  expect(closestQuality(BEST, [HD, SMOOTH, UHD])).toEqual(UHD)
  expect(closestQuality(FULL_HD, [HD, SMOOTH, UHD])).toEqual(HD)
  expect(closestQuality(HD, [UHD, FULL_HD])).toEqual(FULL_HD)
})

test('Dual is capped at 1080p30 unless it can run 4K60', () => {
  expect(capDual({ dual: [UHD, SMOOTH, FULL_HD, HD] }).dual).toEqual([FULL_HD, HD])
  expect(capDual({ dual: QUALITIES }).dual).toEqual(QUALITIES)
})

test('a size is named by its short side, either way up, allowing for an encoder that crops', () => {
  expect([[3840, 2160], [1072, 1920], [1280, 720], [640, 480]].map(size => resolutionOf(...size))).toEqual(['4k', '1080p', '720p', '720p'])
})

test('the ladder starts at the wanted quality and gives up the palm last', () => {
  const rungs = (quality, palm) => ladderFor('dual', { quality, palm }, QUALITIES).map(rung => `${describeQuality(rung.quality)} ${rung.palmLens}`)
  expect(rungs(BEST, true)).toEqual(['4K 60 HDR front', '1080p 30 front', '720p 30 front', '1080p 30 null', '720p 30 null'])
  expect(rungs(HD, true)).toEqual(['720p 30 front', '720p 30 null'])
  expect(rungs(FULL_HD, false)).toEqual(['1080p 30 null', '720p 30 null'])
})

describe('the quality toggle', () => {
  const summary = options => Object.values(qualityOptions({ modeName: 'Dual', ...options })).flat()
    .map(({ label, checked, reason }) => checked ? `[${label}]` : reason ?? label)

  test('tells what the mode lacks from what does not go with the rest', () => {
    expect(summary({ live: UHD, wanted: UHD, offered: [UHD, SMOOTH, FULL_HD] })).toEqual([
      '720p is not available in Dual on this device', '1080p', '[4K]',
      '[30 fps]', '60 fps is not available at 4K 30',
      '[SDR]', 'HDR is not available in Dual on this device'
    ])
  })

  test('checks what the camera gave, not what it promised', () => {
    expect(summary({ live: HD, wanted: FULL_HD, offered: [FULL_HD, HD] }).slice(0, 2)).toEqual(['[720p]', '1080p is not available in Dual on this device'])
  })
})
