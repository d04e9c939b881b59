import { useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { BusyRow } from '@components/busy-row'
import { Button } from '@components/button'
import { ConfirmSheet } from '@components/confirm-sheet'
import { Field } from '@components/field'
import { Icon } from '@components/icon'
import { Label } from '@components/label'
import { getService, keyActions } from '@core/keys'
import { space } from '@styles'

const ADDRESS_HINT = 'The web address of the AI service that gave you the key. Its site calls this the OpenAI-compatible “base URL”.'
const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off', spellCheck: false }

function Outcome ({ status, message }) {
  const isGood = status === 'good'
  return (
    <View style={styles.row}>
      <Icon name={isGood ? 'check-circle' : 'error-outline'} size={20} colour={isGood ? 'good' : 'danger'} />
      <Label role={isGood ? 'status' : 'alert'} aria-live='polite' kind='small' colour={isGood ? 'text' : 'danger'} style={styles.fill}>{message}</Label>
    </View>
  )
}

/** `typed` holds the fields that differ from what is saved. The saved key never comes back to the screen. */
export function ServiceForm ({ name, title, typed, onType }) {
  const dispatch = useDispatch()
  const { saved, report } = useSelector(state => getService(state, name))
  const speechAddress = useSelector(state => getService(state, 'speech').saved?.address)
  const [isDeleting, setIsDeleting] = useState(false)
  const isTesting = report?.status === 'testing'
  const form = { address: saved?.address ?? speechAddress ?? '', key: '', model: saved?.model ?? '', ...typed }

  const shown = useRef(saved)
  useEffect(() => {
    if (saved !== shown.current) onType({})
    shown.current = saved
  }, [saved])

  const field = (id, label) => ({
    ...VERBATIM,
    label,
    name: `${title} ${id}`,
    value: form[id],
    error: report?.errors?.[id],
    readOnly: isTesting,
    onChangeText (text) {
      onType({ ...typed, [id]: text })
      if (report) dispatch(keyActions.formChanged(name))
    }
  })

  const button = (label, onPress) => ({ label, name: `${label} ${name} key`, onPress, style: styles.button })

  return (
    <View style={styles.form}>
      <Field {...field('address', 'Address')} inputMode='url' placeholder='https://example.com/v1' hint={ADDRESS_HINT} />
      <Field {...field('key', 'Key')} secureTextEntry textContentType='none' placeholder={saved?.maskedKey ?? 'Paste your key'} />
      <Field {...field('model', 'Model')} placeholder='Test fills this in' />
      {isTesting
        ? <BusyRow label='Testing' onCancel={() => dispatch(keyActions.cancelTest(name))} />
        : (
          <View style={styles.row}>
            {saved && <Button {...button('Delete', () => setIsDeleting(true))} kind='danger' />}
            <Button {...button('Test', () => dispatch(keyActions.test(name, form)))} />
            <Button {...button('Save', () => dispatch(keyActions.save(name, form)))} kind='primary' />
          </View>
          )}
      {report?.message && <Outcome {...report} />}
      {isDeleting && (
        <ConfirmSheet
          title={`Delete the ${name} key?`}
          message='The key and its address are removed from this device. Your reels are not changed.'
          confirmLabel='Delete'
          onConfirm={() => dispatch(keyActions.delete(name))}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  form: { gap: space.m, paddingBottom: space.l },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  fill: { flex: 1 },
  button: { flex: 1, paddingHorizontal: space.s }
})
