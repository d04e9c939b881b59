// The contract is in layer.js.
import { useLayoutEffect } from 'react'
import { Keyboard, Modal, Platform } from 'react-native'
import { FullWindowOverlay } from 'react-native-screens'

export function Layer ({ label, onClose, children }) {
  // A sheet makes room only for a keyboard that opens after it, so one that is open already would cover it.
  useLayoutEffect(() => Keyboard.dismiss(), [])

  // On iOS a Modal is a presented view controller, and UIKit drops one of two changes that come in the same frame:
  // a sheet that replaces another would not show, and two that close together would leave one blocking every touch.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>
  return <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>{children}</Modal>
}
