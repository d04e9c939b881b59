import { StyleSheet } from 'react-native'

import { Control } from '@components/control'
import { Icon } from '@components/icon'
import { Label } from '@components/label'
import { TARGET, radius, space, useTone } from '@styles'

const KINDS = {
  primary: { fill: 'selected', border: 'selected', ink: 'onSelected' },
  outline: { border: 'outline', ink: 'text' },
  danger: { border: 'danger', ink: 'danger' },
  plain: { ink: 'text' }
}

/** A pill. `name` is its accessible name, where that should say more than `label`. */
export function Button ({ label, name = label, icon, kind = 'outline', style, ...props }) {
  const tone = useTone()
  const { fill, border, ink } = KINDS[kind]
  return (
    <Control label={name} {...props} style={[styles.pill, { backgroundColor: tone[fill], borderColor: tone[border] ?? 'transparent' }, style]}>
      {icon && <Icon name={icon} size={18} colour={ink} />}
      <Label kind='control' colour={ink} numberOfLines={1} style={styles.text}>{label}</Label>
    </Control>
  )
}

const styles = StyleSheet.create({
  pill: {
    minHeight: TARGET,
    minWidth: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.l,
    borderWidth: 1,
    borderRadius: radius.pill
  },
  text: { flexShrink: 1 }
})
