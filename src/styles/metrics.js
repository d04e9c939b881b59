import { Platform } from 'react-native'

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 }

export const radius = { s: 4, m: 8, l: 16, pill: 999 }

/** The smallest thing that a thumb can hit. */
export const TARGET = 44

/** On a desktop the app is a column this wide. */
export const COLUMN_WIDTH = 480

const mono = Platform.select({ ios: 'Menlo', android: 'monospace', default: 'ui-monospace, Menlo, "DejaVu Sans Mono", monospace' })

export const type = {
  title: { fontSize: 22, fontWeight: '700' },
  heading: { fontSize: 17, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  control: { fontSize: 14, fontWeight: '600' },
  small: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
  time: { fontSize: 13, fontFamily: mono }
}
