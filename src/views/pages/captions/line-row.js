import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { Button } from '@components/button'
import { Control } from '@components/control'
import { Label } from '@components/label'
import { captionActions, getEditRefusal, getNudgeRefusal } from '@core/captions'
import { formatTenths } from '@core/utils'
import { TARGET, space, useTone } from '@styles'

import { showRow } from './show-row'

function NudgeButton ({ row, direction, label }) {
  const dispatch = useDispatch()
  const refusal = useSelector(state => getNudgeRefusal(state, row, direction))
  return (
    <Button
      label={label}
      name={`Nudge ${label}`}
      reason={refusal}
      onPress={() => dispatch(captionActions.nudge(row, direction))}
      style={styles.tool}
    />
  )
}

export const LineRow = memo(function LineRow ({ row, rowKey, isSpoken, isSelected, onSelect, onEdit, onOpened }) {
  const dispatch = useDispatch()
  const tone = useTone()
  const refusal = useSelector(state => isSelected && getEditRefusal(state))
  const start = formatTenths(row.startMs)

  function press () {
    onSelect(isSelected ? null : rowKey)
    dispatch(showRow(row))
  }

  return (
    <View role='listitem' style={[styles.row, { borderLeftColor: isSpoken ? tone.accent : 'transparent' }, isSelected && { backgroundColor: tone.raised }]}>
      <Control label={`${start} ${row.text}`} aria-expanded={isSelected} onPress={press} style={styles.line}>
        <Label kind='time' colour={isSpoken ? 'text' : 'muted'}>{start}</Label>
        <Label style={styles.text}>{row.text}</Label>
      </Control>
      {isSelected && (
        <View onLayout={onOpened} style={styles.tools}>
          <NudgeButton row={row} direction={-1} label='−0.1 s' />
          <NudgeButton row={row} direction={1} label='+0.1 s' />
          <Button label='Edit' name='Edit line' icon='edit' reason={refusal} onPress={() => onEdit(row)} style={styles.tool} />
        </View>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  row: { borderLeftWidth: 3, paddingLeft: space.l - 3, paddingRight: space.l },
  line: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: space.l, paddingVertical: space.s },
  text: { flex: 1, minWidth: 0 },
  tools: { flexDirection: 'row', gap: space.s, paddingBottom: space.m },
  tool: { flex: 1, paddingHorizontal: space.s }
})
