import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { Button } from '@components/button'
import { Label } from '@components/label'
import { RoundButton } from '@components/round-button'
import { StayAwake } from '@components/stay-awake'
import { Toggle } from '@components/toggle'
import { getProject } from '@core/projects'
import { timelineActions } from '@core/timeline'
import { getVoiceoverPhase, getVoiceoverRefusal, getVoiceovers, voiceoverActions } from '@core/voiceover'

import { Panel, Row, Shelf } from './panel'

const STATUS = {
  starting: 'Opening the microphone…',
  recording: 'Speak now. The reel plays without its sound, which will drop to 20% under your voice.',
  saving: 'Saving the voiceover…'
}

function Recording ({ phase }) {
  const dispatch = useDispatch()
  return (
    <Row>
      <StayAwake />
      <Label role='status' aria-live='polite' kind='small' style={styles.status}>{STATUS[phase]}</Label>
      <RoundButton icon='stop' label='Stop voiceover' reason={phase !== 'recording' && STATUS[phase]} onPress={() => dispatch(voiceoverActions.stop())} />
    </Row>
  )
}

function Controls () {
  const dispatch = useDispatch()
  const cleanup = useSelector(state => getProject(state).audio.cleanup)
  const voiceovers = useSelector(getVoiceovers)
  const refusal = useSelector(getVoiceoverRefusal)
  return (
    <>
      <Toggle label='Voice cleanup' hint='Less rumble, a clearer and more even voice' value={cleanup} onChange={isOn => dispatch(timelineActions.setCleanup(isOn))} />
      <Shelf>
        <Button icon='mic' label='Record voiceover' kind='primary' reason={refusal} onPress={() => dispatch(voiceoverActions.record())} />
        {voiceovers.map(({ id }, index) => (
          <Button key={id} icon='delete-outline' label={`Remove voiceover ${index + 1}`} onPress={() => dispatch(voiceoverActions.remove(id))} />
        ))}
      </Shelf>
    </>
  )
}

export function SoundPanel ({ onClose }) {
  const phase = useSelector(getVoiceoverPhase)
  return phase === 'idle'
    ? <Panel title='Sound' onClose={onClose}><Controls /></Panel>
    : <Panel title='Voiceover' reason='Stop the voiceover first.'><Recording phase={phase} /></Panel>
}

const styles = StyleSheet.create({
  status: { flex: 1 }
})
