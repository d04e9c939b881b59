import { StyleSheet, TextInput, View } from 'react-native'

import { Label } from '@components/label'
import { TARGET, radius, space, useTone } from '@styles'

/** A text input under its label, with a hint or an error below. Other props go to the TextInput. */
export function Field ({ label, name = label, hint, error, style, inputStyle, ...props }) {
  const tone = useTone()
  const colours = { color: tone.text, backgroundColor: tone.raised, borderColor: error ? tone.danger : tone.outline }
  return (
    <View style={[styles.field, style]}>
      <Label kind='control' aria-hidden>{label}</Label>
      <TextInput
        aria-label={name}
        placeholderTextColor={tone.muted}
        keyboardAppearance={tone.name}
        {...props}
        style={[styles.input, props.multiline && styles.multiline, colours, inputStyle]}
      />
      {error
        ? <Label role='alert' kind='small' colour='danger'>{error}</Label>
        : Boolean(hint) && <Label kind='small' colour='muted'>{hint}</Label>}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: { minHeight: TARGET, paddingHorizontal: space.m, paddingVertical: space.s, fontSize: 16, borderWidth: 1, borderRadius: radius.m },
  multiline: { minHeight: 2 * TARGET, textAlignVertical: 'top' }
})
