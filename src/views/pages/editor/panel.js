import { ScrollView, StyleSheet, View } from 'react-native'

import { IconButton } from '@components/icon-button'
import { Label } from '@components/label'
import { space } from '@styles'

/** A tool's controls, under the preview so that each change can be seen. `note` sits beside the title. */
export const Panel = ({ title, note, reason, onClose, children }) => (
  <View role='group' aria-label={title}>
    <View style={styles.header}>
      <Label role='heading' kind='control'>{title}</Label>
      <Label kind='time' colour='muted' numberOfLines={1} style={styles.note}>{note}</Label>
      <IconButton icon='expand-more' label={`Close ${title}`} reason={reason} onPress={onClose} />
    </View>
    <View style={styles.body}>{children}</View>
  </View>
)

export const Row = ({ children }) => <View style={styles.row}>{children}</View>

/** A row that scrolls sideways, from edge to edge of the panel. */
export const Shelf = ({ children }) => (
  <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.shelf} contentContainerStyle={[styles.row, styles.shelved]}>{children}</ScrollView>
)

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.m, paddingLeft: space.l, paddingRight: space.s },
  note: { flex: 1 },
  body: { paddingHorizontal: space.l, paddingBottom: space.m, gap: space.s },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  shelf: { marginHorizontal: -space.l },
  shelved: { paddingHorizontal: space.l }
})
