import { ScrollView } from 'react-native'
import { useDispatch } from 'react-redux'

import { Button } from '@components/button'
import { EmptyState } from '@components/empty-state'
import { cameraActions } from '@core/camera'

import { SamplesButton } from './sample-controls'

const WHY_PERMISSIONS = 'A reel needs both the camera and the microphone. What you record stays on this device.'

export function CameraFailure ({ error }) {
  const dispatch = useDispatch()
  const isDenied = error.code === 'denied'
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
      <EmptyState
        icon='videocam-off'
        title={isDenied ? 'Allow the camera and microphone' : 'The camera did not start'}
        message={isDenied ? `${error.message} ${WHY_PERMISSIONS}` : error.message}
      >
        {isDenied && <Button kind='primary' label='Open Settings' onPress={() => dispatch(cameraActions.openSettings())} />}
        <Button kind={isDenied ? 'outline' : 'primary'} label='Retry' onPress={() => dispatch(cameraActions.retry())} />
        <SamplesButton />
      </EmptyState>
    </ScrollView>
  )
}
