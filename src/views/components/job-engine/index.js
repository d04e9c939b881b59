import { StyleSheet, View } from 'react-native'

import { EngineView } from '@components/engine-view'
import { engine } from '@core/engine'

function attach (link) {
  engine.attach(link)
  return () => engine.attach(null)
}

/** Keeps the job engine running. It is one point in size and behind the pages: a phone suspends a WebView that is off screen. */
export const JobEngine = () => <View style={styles.speck}><EngineView onLink={attach} /></View>

const styles = StyleSheet.create({
  speck: { position: 'absolute', width: 1, height: 1 }
})
