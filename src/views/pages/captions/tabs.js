import { StyleSheet, View } from 'react-native'

import { Control } from '@components/control'
import { Label } from '@components/label'
import { TARGET, space, useTone } from '@styles'

export function Tabs ({ tabs, current, onChange }) {
  const tone = useTone()
  return (
    <View role='tablist' style={styles.tabs}>
      {tabs.map(({ name, reason }) => (
        <Control
          key={name}
          role='tab'
          label={name}
          reason={reason}
          aria-selected={name === current}
          onPress={() => onChange(name)}
          style={[styles.tab, { borderColor: name === current ? tone.accent : 'transparent' }]}
        >
          <Label kind='control' colour={name === current ? 'text' : 'muted'}>{name}</Label>
        </Control>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row' },
  tab: { minHeight: TARGET + space.s, justifyContent: 'center', paddingHorizontal: space.m, borderBottomWidth: 2 }
})
