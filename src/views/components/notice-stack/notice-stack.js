import { useEffect, useId, useSyncExternalStore } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'

import { getNotices } from '@core/notices'
import { COLUMN_WIDTH, TARGET, ToneContext, dark, space } from '@styles'

import { Notice } from './notice'

// A sheet covers the app's own stack and brings one of its own. Only the newest shows the notices.
let mounted = []
const watchers = new Set()

function setMounted (ids) {
  mounted = ids
  watchers.forEach(tell => tell())
}

function watch (tell) {
  watchers.add(tell)
  return () => watchers.delete(tell)
}

export function NoticeStack () {
  const id = useId()
  const notices = useSelector(getNotices)
  const { top } = useSafeAreaInsets()
  const isNewest = useSyncExternalStore(watch, () => mounted[mounted.length - 1] === id)

  useEffect(() => {
    setMounted([...mounted, id])
    return () => setMounted(mounted.filter(other => other !== id))
  }, [id])

  return (
    <ToneContext value={dark}>
      <View style={[styles.stack, { top: top + TARGET + space.s }]}>
        {isNewest && notices.map(notice => <Notice key={notice.text} notice={notice} />)}
      </View>
    </ToneContext>
  )
}

const styles = StyleSheet.create({
  stack: { pointerEvents: 'box-none', position: 'absolute', alignSelf: 'center', width: '100%', maxWidth: COLUMN_WIDTH, paddingHorizontal: space.m, gap: space.s }
})
