import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch } from 'react-redux'

import { IconButton } from '@components/icon-button'
import { Label } from '@components/label'
import { navigationActions } from '@core/navigation'
import { TARGET, space, useTone } from '@styles'

/**
 * A page inside the safe area, clear of the keyboard: a header with Back, the title and `actions`; the content,
 * which is padded and scrolls if `scroll` is set; and a `footer` that stays in view. `home` has no Back.
 */
export function PageFrame ({ title, home, actions, scroll, footer, children }) {
  const dispatch = useDispatch()
  const tone = useTone()
  const { top, bottom } = useSafeAreaInsets()
  return (
    <View style={[styles.fill, { backgroundColor: tone.ground, paddingTop: top, paddingBottom: bottom }]}>
      <KeyboardAvoidingView behavior='padding' style={styles.fill}>
        <View style={[styles.header, home && styles.homeHeader, { borderColor: tone.hairline }]}>
          {!home && <IconButton icon='arrow-back' label='Go back' onPress={() => dispatch(navigationActions.back())} />}
          <Label role='heading' kind={home ? 'title' : 'heading'} numberOfLines={1} style={styles.fill}>{title}</Label>
          {actions}
        </View>
        {scroll
          ? <ScrollView keyboardShouldPersistTaps='handled' contentContainerStyle={styles.scrolled}>{children}</ScrollView>
          : <View style={styles.fill}>{children}</View>}
        {footer && <View style={[styles.footer, { borderColor: tone.hairline }]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { height: TARGET + space.s, flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingLeft: space.xs, paddingRight: space.s, borderBottomWidth: 1 },
  homeHeader: { paddingLeft: space.l },
  scrolled: { flexGrow: 1, padding: space.l, gap: space.l },
  footer: { paddingHorizontal: space.l, paddingVertical: space.m, gap: space.s, borderTopWidth: 1 }
})
