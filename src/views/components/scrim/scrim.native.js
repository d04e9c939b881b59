import LinearGradient from 'react-native-linear-gradient'

export const Scrim = ({ colours, style }) => <LinearGradient pointerEvents='none' colors={colours} style={style} />
