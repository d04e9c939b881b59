import { put, select, take } from 'redux-saga/effects'

import { chimeActions } from '@core/chimes/actions'
import { noticeActions } from '@core/notices'

import { cameraActions } from './actions'
import { MODE_NAMES } from './modes'
import { closestQuality, describeQuality, isWithin } from './quality'
import { getCamera, getRequest } from './selectors'

function whyLowered ({ liveMode, session, hardware, wantedQuality }) {
  if (liveMode !== 'dual' && !session.isFallback) return null
  const alone = closestQuality(wantedQuality, [...hardware.selfie, ...hardware.back])
  return isWithin(alone, session.quality) ? null : `${MODE_NAMES[liveMode]} records at ${describeQuality(session.quality)} on this device.`
}

/** Tells the creator, in one notice and one sound, how a switch fell short. */
export function * reportSwitches () {
  const said = new Set()
  let lastMode = null

  while (true) {
    const { type, payload } = yield take([cameraActions.OPENED, cameraActions.FAILED, cameraActions.CLOSED])
    const isNewMode = payload?.mode !== lastMode
    lastMode = payload?.mode
    if (type === cameraActions.FAILED) yield put(chimeActions.play('failed'))
    if (type !== cameraActions.OPENED) continue

    const { mode, session, missed } = payload
    const palmWanted = (yield select(getRequest))?.palm
    const gaveUpPalm = palmWanted && !session.asked.palmLens
    const lowered = whyLowered(yield select(getCamera))
    const text = [
      missed && `${missed.error.message} Using ${MODE_NAMES[mode]} instead of ${MODE_NAMES[missed.mode]}.`,
      gaveUpPalm && `Palm control is off in ${MODE_NAMES[mode]}: use the Record button.`,
      !said.has(lowered) && lowered
    ].filter(Boolean).join(' ')
    said.add(lowered)

    const canRetry = missed && missed.error.code !== 'no-such-mode'
    if (text) yield put(noticeActions.show(text, canRetry ? { label: 'Retry', action: cameraActions.retry() } : undefined))

    if (gaveUpPalm) yield put(chimeActions.play('palmOff'))
    else if (missed) yield put(chimeActions.play('failed'))
    else if (isNewMode && (palmWanted || mode === 'back')) yield put(chimeActions.play('ready'))
  }
}
