import { useEffect, useRef, useState } from 'react'
import { FlatList, StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { captionActions } from '@core/captions'
import { getIsPlaying, getPlayheadMs } from '@core/preview'

import { LineRow } from './line-row'
import { LineSheet } from './line-sheet'
import { rowAt } from './show-row'

const keyOf = ({ id, part }) => `${id}/${part}`

export function LineList ({ rows }) {
  const dispatch = useDispatch()
  const list = useRef(null)
  const [selectedKey, setSelectedKey] = useState(null)
  const [edited, setEdited] = useState(null)
  const spokenAt = useSelector(state => rowAt(rows, getPlayheadMs(state)))
  const isPlaying = useSelector(getIsPlaying)
  const selectedAt = rows.findIndex(row => keyOf(row) === selectedKey)

  // The list follows the voice, unless the creator is at work on a line.
  useEffect(() => {
    if (isPlaying && selectedAt < 0 && spokenAt >= 0) list.current.scrollToIndex({ index: spokenAt, viewPosition: 0.3 })
  }, [spokenAt, isPlaying])

  // A line's buttons open below it, which may be past the foot of the list. So may a note that makes the list shorter.
  const showSelected = () => selectedAt >= 0 && list.current.scrollToIndex({ index: selectedAt, viewPosition: 0.5, animated: false })

  const scrollNear = ({ index, averageItemLength }) => list.current.scrollToOffset({ offset: index * averageItemLength })

  const renderRow = ({ item, index }) => (
    <LineRow
      row={item}
      rowKey={keyOf(item)}
      isSpoken={index === spokenAt}
      isSelected={index === selectedAt}
      onSelect={setSelectedKey}
      onEdit={setEdited}
      onOpened={index === selectedAt ? showSelected : undefined}
    />
  )

  return (
    <>
      <FlatList
        ref={list}
        role='list'
        aria-label='Caption lines'
        data={rows}
        keyExtractor={keyOf}
        renderItem={renderRow}
        onLayout={showSelected}
        onScrollToIndexFailed={scrollNear}
        style={styles.list}
      />
      {edited && <LineSheet row={edited} onSave={text => dispatch(captionActions.rewrite(edited, text))} onClose={() => setEdited(null)} />}
    </>
  )
}

const styles = StyleSheet.create({
  list: { flex: 1 }
})
