import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { Button } from '@components/button'
import { Label } from '@components/label'
import { exportActions, getExport } from '@core/exports'
import { space } from '@styles'

const YOUTUBE_NOTE = 'For YouTube, the reel is saved and the share sheet opens. Pick YouTube there.'

export function Destinations () {
  const dispatch = useDispatch()
  const { sendingTo, isSaved, outcome } = useSelector(getExport)
  const send = target => () => dispatch(exportActions.send(target))
  return (
    <>
      <Button label='Save to Photos' icon={isSaved ? 'check' : 'save-alt'} kind='primary' reason={sendingTo === 'photos' && 'The reel is being saved.'} onPress={send('photos')} style={styles.save} />
      <View style={styles.row}>
        <Button label='Instagram' name='Share to Instagram' onPress={send('instagram')} style={styles.share} />
        <Button label='YouTube' name='Share to YouTube' onPress={send('youtube')} style={styles.share} />
        <Button label='More' name='More ways to share' icon='ios-share' onPress={send('sheet')} style={styles.share} />
      </View>
      <Label role='status' aria-live='polite' kind='small' colour={outcome ? 'text' : 'muted'} style={styles.note}>{outcome?.text ?? YOUTUBE_NOTE}</Label>
      {outcome?.offersSheet && <Button label='Use the share sheet' icon='ios-share' onPress={send('sheet')} />}
    </>
  )
}

const styles = StyleSheet.create({
  save: { minHeight: 52 },
  row: { flexDirection: 'row', gap: space.s },
  share: { flex: 1, paddingHorizontal: space.s },
  note: { minHeight: 36, textAlign: 'center' }
})
