import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from '@components/icon-button'
import { Label } from '@components/label'
import { NoticeStack } from '@components/notice-stack'
import { COLUMN_WIDTH, radius, space, useTone } from '@styles'

import { Layer } from './layer'

/** A panel over the foot of the screen. It is open for as long as it is mounted. */
export function Sheet ({ title, onClose, children }) {
  const tone = useTone()
  const { top, bottom } = useSafeAreaInsets()
  return (
    <Layer label={title} onClose={onClose}>
      {/* The layer is a window of its own on Android, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.screen}>
        <KeyboardAvoidingView behavior='padding' style={[styles.screen, { paddingTop: top + space.xxl, backgroundColor: tone.scrim }]}>
          <Pressable aria-hidden focusable={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <View style={[styles.panel, { backgroundColor: tone.name === 'dark' ? tone.raised : tone.ground }]}>
            <View style={styles.header}>
              <Label role='heading' kind='heading' numberOfLines={2} style={styles.title}>{title}</Label>
              <IconButton icon='close' label='Close' onPress={onClose} />
            </View>
            <ScrollView keyboardShouldPersistTaps='handled' contentContainerStyle={[styles.body, { paddingBottom: bottom + space.l }]}>
              {children}
            </ScrollView>
          </View>
        </KeyboardAvoidingView>
        <NoticeStack />
      </GestureHandlerRootView>
    </Layer>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'flex-end' },
  panel: { flexShrink: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', borderTopLeftRadius: radius.l, borderTopRightRadius: radius.l },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.s, paddingLeft: space.l },
  title: { flex: 1 },
  body: { paddingHorizontal: space.l, gap: space.l }
})
