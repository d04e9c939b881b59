// Turns a plan into samples. Every effect is a function of the position in the reel, so windows can be
// asked for in any size and still join without a seam.
import { firstPast } from '@core/reel/numbers'

import { cleanUp } from './cleanup'
import { limit, LIMITER_BLOCK, LIMITER_REACH } from './limiter'
import { ramp, toSamples } from './samples'
import { stretch } from './stretch'

// Neighbours cross-fade over a seam, so a cut does not click and a plain split cannot be heard at all.
const SEAM = toSamples(8)
const DUCKED = 0.2
const DUCK_RAMP = toSamples(150)

const spanOf = (startMs, endMs) => ({ start: toSamples(startMs), end: toSamples(endMs) })

/** 1 inside a span and 0 outside, with ramps of `length` that reach `outside` samples past its edges. */
const envelope = (position, { start, end }, length, outside) =>
  ramp(position, start - outside, length) - ramp(position, end + outside - length, length)

function remember (make) {
  const made = new Map()
  return key => {
    if (!made.has(key)) made.set(key, make(key))
    return made.get(key)
  }
}

/** `open({ path, soundPath })` gives an open sound file. The result reads the reel's mix between two positions. */
export function createMix (plan, open) {
  const openVoice = async source => plan.sound.cleanup ? cleanUp(await open(source)) : open(source)
  const takeSound = remember(({ front, back, soundPath }) => openVoice({ path: (front ?? back).path, soundPath }))

  // A layer is a span of the reel, a gain, and a sound whose position 0 is heard at the span's start.
  const clips = plan.clips.map(({ takeId, inMs, speed, gain, startMs, endMs }) => ({
    ...spanOf(startMs, endMs),
    gain,
    async open () {
      const sound = await takeSound(plan.takes[takeId])
      const origin = toSamples(inMs)
      return speed === 1 ? { read: (from, to) => sound.read(origin + from, origin + to) } : stretch(sound, origin, speed)
    }
  }))
  const voiceovers = plan.sound.voiceovers.map(({ path, startMs, durationMs }) => ({
    ...spanOf(startMs, startMs + durationMs),
    gain: 1,
    open: () => openVoice({ path, soundPath: `${path}.sound` })
  }))
  const layerSound = remember(layer => layer.open())

  async function add (mix, from, layer) {
    const start = Math.max(from, layer.start - SEAM / 2)
    const end = Math.min(from + mix.length, layer.end + SEAM / 2)
    if (start >= end || layer.gain === 0) return
    const samples = await (await layerSound(layer)).read(start - layer.start, end - layer.start)
    for (let at = start; at < end; at++) mix[at - from] += samples[at - start] * layer.gain * envelope(at, layer, SEAM, SEAM / 2)
  }

  function duck (mix, from) {
    const near = voiceovers.filter(({ start, end }) => start - DUCK_RAMP < from + mix.length && end + DUCK_RAMP > from)
    if (near.length === 0) return
    for (let i = 0; i < mix.length; i++) {
      let depth = 0
      for (const voiceover of near) depth = Math.max(depth, envelope(from + i, voiceover, DUCK_RAMP, DUCK_RAMP))
      mix[i] *= 1 - depth * (1 - DUCKED)
    }
  }

  const reel = spanOf(0, plan.durationMs)

  return async function read (start, end) {
    const from = Math.floor((start - LIMITER_REACH.before) / LIMITER_BLOCK) * LIMITER_BLOCK
    const to = end + LIMITER_REACH.after
    const mix = new Float32Array(to - from)
    const heard = clips.slice(firstPast(clips, clip => clip.end + SEAM > from), firstPast(clips, clip => clip.start - SEAM >= to))
    await Promise.all(heard.map(clip => add(mix, from, clip)))
    duck(mix, from)
    for (const voiceover of voiceovers) await add(mix, from, voiceover)
    for (let i = 0; i < mix.length; i++) mix[i] *= envelope(from + i, reel, SEAM / 2, 0)
    limit(mix)
    return mix.subarray(start - from, end - from)
  }
}
