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

  // The list follows the voice, unless the creator is at work on a line.
  useEffect(() => {
    if (isPlaying && !selectedKey && spokenAt >= 0) list.current.scrollToIndex({ index: spokenAt, viewPosition: 0.3 })
  }, [spokenAt, isPlaying])

  const scrollNear = ({ index, averageItemLength }) => list.current.scrollToOffset({ offset: index * averageItemLength })

  const renderRow = ({ item, index }) => (
    <LineRow
      row={item}
      rowKey={keyOf(item)}
      isSpoken={index === spokenAt}
      isSelected={keyOf(item) === selectedKey}
      onSelect={setSelectedKey}
      onEdit={setEdited}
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
