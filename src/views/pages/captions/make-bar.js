import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { BusyRow } from '@components/busy-row'
import { Button } from '@components/button'
import { Label } from '@components/label'
import { ServiceError } from '@components/service-error'
import { StayAwake } from '@components/stay-awake'
import { captionActions, getCaptionRefusal, getCaptionTrack, getCaptioning, getHasEstimatedLines, getNewTakeCount, getShowsScript } from '@core/captions'
import { formatCount } from '@core/utils'
import { space } from '@styles'

const STAGES = {
  preparing: 'Preparing the sound',
  uploading: 'Uploading',
  transcribing: 'Transcribing',
  timing: 'Timing the words',
  aligning: 'Listening to your voice'
}

const Note = ({ children }) => <Label kind='small' colour='muted' style={styles.note}>{children}</Label>

/** The one thing most worth knowing about the captions as they are. */
function Advice () {
  const dispatch = useDispatch()
  const newTakes = useSelector(getNewTakeCount)
  const hasEstimates = useSelector(getHasEstimatedLines)
  const showsScript = useSelector(getShowsScript)

  if (newTakes > 0) return <Note>{formatCount(newTakes, 'take')} to caption. The lines above stay as they are.</Note>
  if (!hasEstimates) return showsScript && <Note>This shows your script, not what was heard.</Note>
  return (
    <View style={styles.row}>
      <View style={styles.half}><Note>Some word times are estimated.</Note></View>
      <Button label='Sync to voice' icon='graphic-eq' onPress={() => dispatch(captionActions.sync())} style={styles.half} />
    </View>
  )
}

function MakeButton ({ method, ...props }) {
  const dispatch = useDispatch()
  const reason = useSelector(state => getCaptionRefusal(state, method))
  return <Button {...props} reason={reason} onPress={() => dispatch(captionActions.make(method))} style={styles.half} />
}

export function MakeBar () {
  const dispatch = useDispatch()
  const { stage, progress, error } = useSelector(getCaptioning)
  const { language } = useSelector(getCaptionTrack)

  if (stage) return <><StayAwake /><BusyRow label={STAGES[stage]} progress={progress} onCancel={() => dispatch(captionActions.cancel())} /></>
  return (
    <>
      {error ? <ServiceError error={error} /> : <Advice />}
      <View style={styles.row}>
        <MakeButton method='script' label='Use my script' />
        <MakeButton method={language} label='Generate' icon='auto-awesome' kind='primary' />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  half: { flex: 1 },
  note: { flexShrink: 1 }
})
