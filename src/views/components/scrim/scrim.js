import { View } from 'react-native'

/** A shade that runs through `colours` from top to bottom, and takes no touches. */
export const Scrim = ({ colours, style }) => <View style={[style, { pointerEvents: 'none', backgroundImage: `linear-gradient(${colours.join()})` }]} />
