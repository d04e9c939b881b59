// The browser's way on for a machine without two cameras.
import { useDispatch, useSelector } from 'react-redux'

import { Button } from '@components/button'
import { Toggle } from '@components/toggle'
import { cameraActions, getPalmLens, getUsesSamples } from '@core/camera'
import { getPalmProgress } from '@core/palm'
import { getTakePhase } from '@core/takes'

import { Chip, PLATE } from './chip'

function useSamples () {
  const dispatch = useDispatch()
  return [useSelector(getUsesSamples), isOn => dispatch(cameraActions.chooseSamples(isOn))]
}

export function SamplesButton ({ style }) {
  const [isOn, choose] = useSamples()
  return <Button label={`Use ${isOn ? 'real' : 'sample'} cameras`} onPress={() => choose(!isOn)} style={style} />
}

export function SamplesToggle () {
  const [isOn, choose] = useSamples()
  return <Toggle label='Use sample cameras' hint='Generated pictures and speech, for trying the app' value={isOn} onChange={choose} />
}

// The button makes way for the ring and the countdown.
const getIsPalmOffered = state => getPalmLens(state) !== null && getPalmProgress(state) === 0 && getTakePhase(state) !== 'countdown'

/** Labels the samples. They cannot see the creator's hand, so a button raises one of their own. */
export function SamplesBadges () {
  const dispatch = useDispatch()
  const isPalmOffered = useSelector(getIsPalmOffered)
  return useSelector(getUsesSamples) && (
    <>
      {isPalmOffered && <Button icon='front-hand' label='Show a palm' onPress={() => dispatch(cameraActions.raiseSamplePalm())} style={PLATE} />}
      <Chip>Sample cameras</Chip>
    </>
  )
}
