import Clipboard from '@react-native-clipboard/clipboard'

export const clipboardService = {
  copy: async text => Clipboard.setString(text)
}
