import { StyleSheet, View } from 'react-native'

import { Button } from '@components/button'
import { space } from '@styles'

/** One of a few, as pills that wrap. Each option is `{ value, label, name?, icon?, reason? }`. */
export function Choice ({ label, options, value, onChange, style }) {
  return (
    <View role='radiogroup' aria-label={label} style={[styles.group, style]}>
      {options.map(({ value: offered, label, name, icon, reason }) => (
        <Button
          key={String(offered)}
          {...{ label, name, icon, reason }}
          role='radio'
          aria-checked={offered === value}
          kind={offered === value ? 'primary' : 'outline'}
          onPress={() => onChange(offered)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s }
})
