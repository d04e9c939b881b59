import { useDispatch, useSelector } from 'react-redux'

import { Button } from '@components/button'
import { HAS_SAMPLE_CAMERAS, cameraActions, getUsesSamples } from '@core/camera'

/** The browser's way on for a machine without two cameras, and the way back if the samples fail. */
export function SamplesButton ({ style }) {
  const dispatch = useDispatch()
  const usesSamples = useSelector(getUsesSamples)
  return HAS_SAMPLE_CAMERAS && <Button label={`Use ${usesSamples ? 'real' : 'sample'} cameras`} onPress={() => dispatch(cameraActions.chooseSamples(!usesSamples))} style={style} />
}
