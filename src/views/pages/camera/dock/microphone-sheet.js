import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { Control } from '@components/control'
import { Icon } from '@components/icon'
import { Label } from '@components/label'
import { Sheet } from '@components/sheet'
import { getCanChooseInput, getInputId, getInputs, microphoneActions } from '@core/microphone'
import { space } from '@styles'

export const INPUT_KINDS = {
  'built-in': { icon: 'mic', name: 'Built-in' },
  wired: { icon: 'mic-external-on', name: 'Wired or USB' },
  wireless: { icon: 'earbuds', name: 'Wireless earbuds' }
}

const PHONE_CHOOSES = 'This device picks the microphone itself. Plug one in to use it.'

export function MicrophoneSheet ({ onClose }) {
  const dispatch = useDispatch()
  const inputs = useSelector(getInputs)
  const inputId = useSelector(getInputId)
  const canChoose = useSelector(getCanChooseInput)
  return (
    <Sheet title='Microphone' onClose={onClose}>
      <View role='radiogroup' aria-label='Microphone'>
        {inputs.map(({ id, name, kind }) => (
          <Control
            key={id}
            role='radio'
            label={`${name}, ${INPUT_KINDS[kind].name}`}
            aria-checked={id === inputId}
            reason={!canChoose && id !== inputId && PHONE_CHOOSES}
            onPress={() => dispatch(microphoneActions.choose(id))}
            style={styles.row}
          >
            <Icon name={INPUT_KINDS[kind].icon} />
            <View style={styles.words}>
              <Label numberOfLines={2}>{name}</Label>
              <Label kind='small' colour='muted'>{INPUT_KINDS[kind].name}</Label>
            </View>
            {id === inputId && <Icon name='check' colour='accent' />}
          </Control>
        ))}
      </View>
      <Label kind='small' colour='muted'>{canChoose ? 'Plug in a microphone or connect earbuds, and they appear here.' : PHONE_CHOOSES}</Label>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.l, paddingVertical: space.s },
  words: { flex: 1 }
})
