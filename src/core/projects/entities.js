// What is stored, as docs/storage.md describes it. Times are in milliseconds; an anchor is `{ takeId, atMs }`.
import { List, Record } from 'immutable'

import { FIRST_LAYOUT } from '@core/reel/geometry'

export const Take = Record({
  id: null,
  projectId: null,
  mode: 'selfie',
  frontFileUri: null,
  backFileUri: null,
  durationMs: 0,
  resolution: '1080p',
  fps: 30,
  hdr: false,
  micSource: '',
  layoutEvents: [FIRST_LAYOUT],
  front: null, // { width, height, mirrored }, upright
  back: null,
  backOffsetMs: 0, // how long after the take's start the back file begins
  palmAtMs: null, // when the palm that stopped it came up
  thumbnailPath: null,
  lastFramePath: null,
  facesTracked: false,
  scriptText: '',
  shot: null,
  missing: false // found on opening: none of its footage is there
}, 'Take')

export const Clip = Record({ id: null, takeId: null, inMs: 0, outMs: 0, speed: 1, volumePct: 100 }, 'Clip')

export const Look = Record({ clearSkin: 0, reelLook: 0 }, 'Look')

export const Script = Record({ id: null, text: '', speed: 5, fontSize: 36, at: 0, finished: false, overrides: [] }, 'Script')

export const CaptionTrack = Record({
  language: 'en',
  style: 'pop',
  font: 'montserrat',
  colour: '#FFE14D',
  sizePt: 32,
  positionPct: 62,
  source: 'speech'
}, 'CaptionTrack')

export const CaptionLine = Record({
  id: null,
  takeId: null,
  text: '',
  words: [], // [{ w, startMs, endMs }] in the take's time
  edited: false,
  estimated: false
}, 'CaptionLine')

export const TextOverlay = Record({
  id: null,
  text: '',
  x: 0.5,
  y: 0.2,
  start: null,
  end: null,
  font: 'montserrat',
  colour: '#FFFFFF'
}, 'TextOverlay')

export const Voiceover = Record({ id: null, fileUri: null, start: null, durationMs: 0 }, 'Voiceover')

export const AudioEdit = Record({ cleanup: false, pauseCut: 'none', voiceovers: List() }, 'AudioEdit')

export const AiDraft = Record({ hooks: [], caption: '', hashtags: [], createdAt: null }, 'AiDraft')

export const Project = Record({
  id: null,
  title: '',
  createdAt: null,
  aspect: '9:16',
  status: 'recording',
  coverTimeMs: null,
  coverPath: null,
  mirrorFront: true,
  takes: List(),
  clips: List(),
  look: Look(),
  script: Script(),
  captionTrack: CaptionTrack(),
  captionLines: List(),
  captionedBy: {}, // by take id: 'en', 'hinglish' or 'script'
  overlays: List(),
  audio: AudioEdit(),
  draft: null
}, 'Project')
