import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { LensView } from '@components/lens-view'
import { LENSES_OF, getLayout, getLiveMode } from '@core/camera'
import { LAYOUTS, placeCameras } from '@core/reel/geometry'

import { FocusMark } from './focus-mark'
import { DividerHandle, InsetHandle } from './handles'
import { boxOf } from './touches'

/** Both lenses stay mounted whatever is shown: a camera counts as open only once its view has had a frame. */
export function Panes ({ frame }) {
  const layout = useSelector(getLayout)
  const mode = useSelector(getLiveMode)
  const panes = mode ? placeCameras(layout, mode) : []
  const inset = panes.find(pane => pane.isInset)

  return (
    <>
      {/* Not flattened away, so that the panes' order stays below what follows. */}
      <View collapsable={false} style={styles.pictures}>
        {LENSES_OF.dual.map(lens => {
          const pane = panes.find(pane => pane.lens === lens)
          return (
            <View key={lens} testID={`pane-${lens}`} style={[styles.pane, pane ? boxOf(pane, frame) : [frame, styles.unused], pane?.isInset && styles.above]}>
              <LensView lens={lens} style={StyleSheet.absoluteFill} />
              <FocusMark lens={lens} />
            </View>
          )
        })}
      </View>
      {inset && <InsetHandle layout={layout} box={boxOf(inset, frame)} />}
      {mode === 'dual' && LAYOUTS[layout.layout].divider && <DividerHandle layout={layout} />}
    </>
  )
}

const styles = StyleSheet.create({
  pictures: { position: 'absolute', inset: 0, zIndex: 0, pointerEvents: 'none' },
  pane: { position: 'absolute', overflow: 'hidden' },
  unused: { left: 0, top: 0, opacity: 0 },
  above: { zIndex: 1 }
})
