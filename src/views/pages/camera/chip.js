import { StyleSheet, View } from 'react-native'

import { Icon } from '@components/icon'
import { Label } from '@components/label'
import { dark, radius } from '@styles'

/** For a button that stands on the footage. */
export const PLATE = { borderColor: 'transparent', backgroundColor: dark.scrim }

/** A few words over the footage. `loud` is for what changes the take: a lock, or no room for it. */
export function Chip ({ icon, loud, children, ...props }) {
  const colour = loud ? 'onSelected' : 'text'
  return (
    <View style={[styles.chip, loud && styles.loud]}>
      {icon && <Icon name={icon} size={16} colour={colour} />}
      <Label {...props} kind='small' colour={colour} maxFontSizeMultiplier={1.2} style={[styles.words, !icon && styles.centred]}>{children}</Label>
    </View>
  )
}

const styles = StyleSheet.create({
  chip: { pointerEvents: 'none', flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 10, paddingVertical: 6, borderRadius: radius.l, backgroundColor: dark.scrim },
  loud: { backgroundColor: dark.warning },
  words: { flexShrink: 1, fontSize: 12, fontWeight: '600' },
  centred: { textAlign: 'center' }
})
