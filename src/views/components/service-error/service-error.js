import { useEffect } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { Button } from '@components/button'
import { Icon } from '@components/icon'
import { Label } from '@components/label'
import { navigationActions } from '@core/navigation'
import { space } from '@styles'

/** Why a call to an AI service failed, with a link to Keys where the cure lies there. */
export function ServiceError ({ error: { message, fixIn } }) {
  const dispatch = useDispatch()
  useEffect(() => { AccessibilityInfo.announceForAccessibility(message) }, [message])
  return (
    <View style={styles.row}>
      <Icon name='error-outline' size={20} colour='danger' />
      <Label role='alert' kind='small' colour='danger' style={styles.message}>{message}</Label>
      {fixIn && <Button label='Open Keys' onPress={() => dispatch(navigationActions.go('Keys', { service: fixIn }))} />}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingBottom: space.xs },
  message: { flex: 1 }
})
