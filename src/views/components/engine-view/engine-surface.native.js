import { useEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { WebView } from 'react-native-webview'

import { assets } from '@core/assets'
import { linkWebView } from '@core/engine/bridge'
import { engineFailure } from '@core/engine/failures'
import { enginePage } from '@core/engine/page'
import { files } from '@core/files'

const PLAYER_PAGE = enginePage({ hasCanvas: true })
const JOB_PAGE = enginePage({ hasCanvas: false })

export function EngineSurface ({ onLink, onReport, onFailed }) {
  const webView = useRef(null)
  const link = useRef(null)

  useEffect(() => {
    const made = link.current = linkWebView({ post: text => webView.current?.postMessage(text), files, assets, onReport, onFailed })
    const unlink = onLink(made)
    return () => {
      unlink()
      made.close()
    }
  }, [onLink, onReport, onFailed])

  // Android cannot reuse a WebView whose process is gone, so on both phones a new one takes its place.
  const died = () => link.current.fail(engineFailure('engine-died'))

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.untouchable]}>
      <WebView
        ref={webView}
        source={onReport ? PLAYER_PAGE : JOB_PAGE}
        style={styles.page}
        scrollEnabled={false}
        mediaPlaybackRequiresUserAction={false}
        automaticallyAdjustContentInsets={false}
        onMessage={({ nativeEvent }) => link.current.receive(nativeEvent.data)}
        onContentProcessDidTerminate={died}
        onRenderProcessGone={died}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  page: { backgroundColor: 'transparent' }
})
