import { measureLevel } from '@core/microphone/level'

import speechUrl from './speech.mp3'

let playing = null

/** A microphone track on which the sample line is spoken over and over, until the track is stopped. */
export async function openSampleVoice () {
  const context = new AudioContext()
  const buffer = await context.decodeAudioData(await (await fetch(speechUrl)).arrayBuffer())
  const analyser = new AnalyserNode(context, { fftSize: 1024 })
  const [track] = analyser.connect(context.createMediaStreamDestination()).stream.getAudioTracks()
  const samples = new Float32Array(analyser.fftSize)
  let source

  const voice = {
    restart () {
      source?.stop()
      source = new AudioBufferSourceNode(context, { buffer, loop: true })
      source.connect(analyser)
      source.start()
    },
    level () {
      analyser.getFloatTimeDomainData(samples)
      return measureLevel(samples)
    }
  }
  voice.restart()
  playing = voice

  return {
    track,
    release () {
      if (playing === voice) playing = null
      context.close()
    }
  }
}

/** Starts the line from its first word, as a creator would at the start of a take. */
export const restartSampleSpeech = () => playing?.restart()

/** From 0 (silent) to 1, for the presenter's mouth. */
export const sampleLoudness = () => playing ? Math.min(1, Math.max(0, (playing.level() + 42) / 26)) : 0
