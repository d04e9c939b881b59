import { Image, View } from 'react-native'

import { useFileUri } from './use-file-uri'

/** A picture from the app's folder, as decoration. Without one it is an empty box of the same style. */
export function StoredImage ({ path, ...props }) {
  const uri = useFileUri(path)
  return uri ? <Image aria-hidden resizeMode='cover' source={{ uri }} {...props} /> : <View style={props.style} />
}
