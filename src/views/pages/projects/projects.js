import { useState } from 'react'
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native'

import { Button } from '@components/button'
import { ConfirmSheet } from '@components/confirm-sheet'
import { EmptyState } from '@components/empty-state'
import { IconButton } from '@components/icon-button'
import { RoundButton } from '@components/round-button'
import { PageFrame } from '@layouts/page-frame'
import { light, space } from '@styles'

import { ReelRow, titleOf } from './reel-row'
import { ReelSheet } from './reel-sheet'

export function Projects ({ reels, onCreate, onOpen, onRename, onDelete, onKeys }) {
  const [managed, setManaged] = useState(null)
  const [doomed, setDoomed] = useState(null)

  return (
    <PageFrame home title='Projects' actions={<IconButton icon='settings' label='Settings and keys' onPress={onKeys} />}>
      {!reels && <ActivityIndicator aria-label='Reading your reels' color={light.accent} style={styles.waiting} />}
      {reels?.length === 0 && (
        <EmptyState icon='front-hand' title='No reels yet' message='Stand your phone up, raise a palm and talk. Your videos stay on this device.'>
          <Button label='New Reel' icon='add' kind='primary' onPress={onCreate} />
        </EmptyState>
      )}
      {reels?.length > 0 && (
        <>
          <FlatList
            data={reels}
            windowSize={5}
            contentContainerStyle={styles.list}
            renderItem={({ item }) => <ReelRow reel={item} onOpen={onOpen} onManage={setManaged} onDelete={setDoomed} />}
          />
          <RoundButton icon='add' label='New Reel' onPress={onCreate} style={styles.create} />
        </>
      )}
      {managed && !doomed && <ReelSheet reel={managed} onRename={onRename} onDelete={setDoomed} onClose={() => setManaged(null)} />}
      {doomed && (
        <ConfirmSheet
          title={`Delete “${titleOf(doomed)}”?`}
          message='Its takes, script and captions will be gone for good. Videos that you saved to Photos stay there.'
          confirmLabel='Delete'
          onConfirm={() => onDelete(doomed.id)}
          onClose={() => {
            setDoomed(null)
            setManaged(null)
          }}
        />
      )}
    </PageFrame>
  )
}

const styles = StyleSheet.create({
  waiting: { flex: 1 },
  list: { paddingBottom: 100 },
  create: { position: 'absolute', right: space.l, bottom: space.xl, boxShadow: '0 3px 10px rgba(0, 0, 0, 0.25)' }
})
