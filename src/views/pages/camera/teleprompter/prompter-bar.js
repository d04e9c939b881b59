import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { IconButton } from '@components/icon-button'
import { Label } from '@components/label'
import { MODE_NAMES, getWantedMode } from '@core/camera'
import { navigationActions } from '@core/navigation'
import { getScroll, prompterActions } from '@core/prompter'
import { getIsTakeRunning } from '@core/takes'
import { space } from '@styles'

function shotSteps ({ index, count, finished }, mode) {
  return {
    place: finished ? `${count} of ${count} done` : `Shot ${index + 1} of ${count} · ${MODE_NAMES[mode]}`,
    before: { icon: 'chevron-left', label: 'Previous shot', reason: index === 0 && !finished && 'This is the first shot', action: prompterActions.chooseShot(finished ? index : index - 1) },
    after: { icon: 'chevron-right', label: 'Next shot', reason: index === count - 1 && 'This is the last shot', action: prompterActions.chooseShot(index + 1) }
  }
}

function lineSteps ({ top, lastTop, rows, lines }) {
  return lastTop > 0 && {
    place: `Line ${top + 1} of ${lines.length}`,
    before: { icon: 'expand-less', label: 'Earlier lines', reason: top === 0 && 'This is the start of the script', action: prompterActions.chooseLine(top - rows + 1) },
    after: { icon: 'expand-more', label: 'Later lines', reason: top === lastTop && 'This is the end of the script', action: prompterActions.chooseLine(top + rows - 1) }
  }
}

function Step ({ action, ...props }) {
  const dispatch = useDispatch()
  return <IconButton {...props} onPress={() => dispatch(action)} />
}

/** Where the prompter is, and the ways to move it: by shot in a script with cues, and by line in one without. */
export function PrompterBar ({ shot }) {
  const isTakeRunning = useSelector(getIsTakeRunning)
  const scroll = useSelector(getScroll)
  const mode = useSelector(getWantedMode)
  const steps = shot.count > 0 ? shotSteps(shot, mode) : lineSteps(scroll)
  const place = steps && <Label kind='control' maxFontSizeMultiplier={1.1} style={styles.place}>{steps.place}</Label>

  if (isTakeRunning) return shot.count > 0 && <View style={styles.running}>{place}</View>
  const rewind = shot.finished
    ? { label: 'Back to the first shot', action: prompterActions.chooseShot(0) }
    : { label: 'Back to the start', reason: scroll.top === 0 && 'This is the start', action: prompterActions.chooseLine(0) }
  return (
    <View style={styles.bar}>
      <Step icon='replay' size={20} {...rewind} />
      {steps && <View style={styles.steps}><Step {...steps.before} />{place}<Step {...steps.after} /></View>}
      <Step icon='edit' size={20} label='Edit script' action={navigationActions.go('Script')} />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { pointerEvents: 'box-none', flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: space.s },
  steps: { pointerEvents: 'box-none', flexDirection: 'row', alignItems: 'center' },
  running: { pointerEvents: 'none', paddingTop: space.s },
  place: { pointerEvents: 'none', minWidth: 128, textAlign: 'center', fontSize: 13 }
})
