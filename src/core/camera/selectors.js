import { getIsForeground } from '@core/lifecycle/selectors'
import { getInputRequest } from '@core/microphone/selectors'
import { getScreen } from '@core/navigation/selectors'
import { getIsScriptShown } from '@core/prompter/selectors'
import { getSettings } from '@core/settings/selectors'
import { getIsLockedByTake } from '@core/takes/phase'
import { createLatestSelector } from '@core/utils'

import { layoutOf } from './layout'
import { LOCKED_BY_TAKE } from './messages'
import { MODES, MODE_NAMES, whyUnsupported } from './modes'
import { qualityOptions } from './quality'

export const getCamera = state => state.camera

const field = name => state => getCamera(state)[name]

/** 'off', 'opening', 'ready' or 'failed'. */
export const getCameraStatus = field('status')

/** `{ code, message }` while the status is 'failed'. */
export const getCameraError = field('error')

/** The mode last asked for. The control shows it at once. */
export const getWantedMode = field('wantedMode')

/** The mode whose picture is on the screen, or null when there is none. */
export const getLiveMode = field('liveMode')

export const getUsesSamples = field('samples')

/** Per lens: `{ zoom, exposure, focus, abilities }`. */
export const getLenses = field('lenses')

export const getIsCameraReady = state => getCameraStatus(state) === 'ready' && getWantedMode(state) === getLiveMode(state)

export const getIsSwitching = state => getLiveMode(state) !== null && !getIsCameraReady(state)

/** What the live cameras really give, or null. */
export const getQuality = state => getCamera(state).session?.quality ?? null

/** The lens that is watched for a palm, or null when the palm is off or was given up. */
export const getPalmLens = state => getCamera(state).session?.asked.palmLens ?? null

export const getLayout = createLatestSelector([field('arrangement'), getIsScriptShown], layoutOf)

export const getIsCameraWanted = state => getScreen(state) === 'Camera' && getIsForeground(state)

/** All that the owner has to bring about, or null when the camera should be off. */
export const getRequest = createLatestSelector(
  [getIsCameraWanted, getWantedMode, field('wantedQuality'), state => getSettings(state).palmEnabled, field('samples'), field('revision'), getInputRequest],
  (isWanted, mode, quality, palm, samples, revision, microphone) => isWanted ? { mode, quality, palm, samples, revision, microphone } : null
)

/** What outlives a restart. */
export function getChoices (state) {
  const { wantedMode, wantedQuality, samples, arrangement, lenses } = getCamera(state)
  const adjustmentsOf = ({ zoom, exposure }) => ({ zoom, exposure })
  return { wantedMode, wantedQuality, samples, arrangement, adjustments: { front: adjustmentsOf(lenses.front), back: adjustmentsOf(lenses.back) } }
}

/** `[{ mode, label, reason }]`, where a reason says why that mode cannot be chosen now. */
export const getModeOptions = createLatestSelector([field('hardware'), getIsLockedByTake], (hardware, isLocked) =>
  MODES.map(mode => ({ mode, label: MODE_NAMES[mode], reason: whyUnsupported(mode, hardware) ?? (isLocked ? LOCKED_BY_TAKE : null) })))

/** `{ resolution, fps, hdr }`, each `[{ value, label, checked, reason }]`. They are empty until a camera is live. */
export const getQualityOptions = createLatestSelector(
  [getQuality, field('wantedQuality'), field('hardware'), getLiveMode],
  (live, wanted, hardware, mode) => live
    ? qualityOptions({ live, wanted, offered: hardware[mode], modeName: MODE_NAMES[mode] })
    : { resolution: [], fps: [], hdr: [] }
)

/** For a screen reader. */
export function getCameraAnnouncement (state) {
  if (getIsCameraReady(state)) return `${MODE_NAMES[getLiveMode(state)]} camera ready`
  return getCameraError(state)?.message ?? ''
}
