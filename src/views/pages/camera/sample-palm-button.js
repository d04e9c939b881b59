import { useDispatch, useSelector } from 'react-redux'

import { Button } from '@components/button'
import { cameraActions, getPalmLens } from '@core/camera'
import { getPalmProgress } from '@core/palm'
import { getTakePhase } from '@core/takes'

import { PLATE } from './chip'

// It makes way for the ring and the countdown.
const getIsOffered = state => getPalmLens(state) !== null && getPalmProgress(state) === 0 && getTakePhase(state) !== 'countdown'

/** The sample cameras cannot see the creator's hand, so this raises one of their own. */
export function SamplePalmButton () {
  const dispatch = useDispatch()
  const isOffered = useSelector(getIsOffered)
  return isOffered && <Button icon='front-hand' label='Show a palm' onPress={() => dispatch(cameraActions.raiseSamplePalm())} style={PLATE} />
}
