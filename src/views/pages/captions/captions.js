import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Choice } from '@components/choice'
import { ConfirmSheet } from '@components/confirm-sheet'
import { IconButton } from '@components/icon-button'
import { Label } from '@components/label'
import { UndoRedo } from '@components/undo-redo'
import { formatCount } from '@core/utils'
import { PageFrame } from '@layouts/page-frame'
import { space, useTone } from '@styles'

import { LineList } from './line-list'
import { MakeBar } from './make-bar'
import { Stage } from './stage'
import { StylePanel } from './style-panel'
import { Tabs } from './tabs'

const LANGUAGES = [{ value: 'en', label: 'English' }, { value: 'hinglish', label: 'Hinglish' }]

const NoLines = () => (
  <View style={styles.empty}>
    <Label role='heading' kind='heading'>No captions yet</Label>
    <Label kind='small' colour='muted' style={styles.centred}>Generate writes down what you said, using your own speech key.</Label>
    <Label kind='small' colour='muted' style={styles.centred}>Use my script needs no key: it times your script to your voice on this device.</Label>
  </View>
)

export function Captions ({ rows, track, replacement, onChangeTrack, onReplace, onKeep, onOpenKeys }) {
  const tone = useTone()
  const [chosenTab, setTab] = useState('Lines')
  const hasLines = rows.length > 0
  const isStyling = hasLines && chosenTab === 'Style'
  const tabs = [{ name: 'Lines' }, { name: 'Style', reason: hasLines ? null : 'Make captions first' }]

  return (
    <PageFrame
      title='Captions'
      actions={<><UndoRedo /><IconButton icon='vpn-key' size={20} label='Keys' onPress={onOpenKeys} /></>}
      footer={!isStyling && <MakeBar />}
    >
      <Stage rows={rows} wantsCaption={isStyling} />
      <View style={[styles.bar, { borderColor: tone.hairline }]}>
        <Tabs tabs={tabs} current={isStyling ? 'Style' : 'Lines'} onChange={setTab} />
        {!isStyling && <Choice label='Caption language' options={LANGUAGES} value={track.language} onChange={language => onChangeTrack({ language })} style={styles.languages} />}
      </View>
      {isStyling ? <StylePanel track={track} onChange={onChangeTrack} /> : hasLines ? <LineList rows={rows} /> : <NoLines />}
      {replacement && (
        <ConfirmSheet
          title='Replace your edits?'
          message={`New captions will replace ${formatCount(replacement.editedCount, 'line')} that you corrected.`}
          confirmLabel='Replace'
          onConfirm={onReplace}
          onClose={onKeep}
        />
      )}
    </PageFrame>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', paddingLeft: space.xs, paddingRight: space.l, borderBottomWidth: 1 },
  languages: { alignSelf: 'center' },
  empty: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.s, paddingHorizontal: space.xl },
  centred: { textAlign: 'center', maxWidth: 280 }
})
