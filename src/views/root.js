import { StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider } from 'react-redux'

import { AppShell } from '@layouts/app-shell'
import { COLUMN_WIDTH, light } from '@styles'

export const Root = ({ store }) => (
  <Provider store={store}>
    <GestureHandlerRootView style={styles.column}>
      <SafeAreaProvider>
        <AppShell />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  </Provider>
)

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', overflow: 'hidden', backgroundColor: light.ground }
})
