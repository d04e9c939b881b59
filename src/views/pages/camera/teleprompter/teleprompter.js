import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { Button } from '@components/button'
import { Icon } from '@components/icon'
import { Label } from '@components/label'
import { ScriptLines } from '@components/script-lines'
import { navigationActions } from '@core/navigation'
import { getIsPrompterOn, getIsScriptShown, getRollingSince, getScript, getScroll, getShot } from '@core/prompter'
import { getIsTakeRunning } from '@core/takes'
import { space } from '@styles'

import { PLATE } from '../chip'
import { PrompterBar } from './prompter-bar'

function Words ({ shot, width }) {
  const scroll = useSelector(getScroll)
  const { fontSize } = useSelector(getScript)
  const rollingSince = useSelector(getRollingSince)
  if (shot.finished) {
    return (
      <View style={styles.message}>
        <Icon name='check-circle' size={28} colour='good' />
        <Label role='status' kind='title'>All shots recorded</Label>
      </View>
    )
  }
  if (shot.words.length === 0) return <View style={styles.message}><Label>No lines in this shot</Label></View>
  return <ScriptLines key={shot.from} {...{ scroll, fontSize, width, rollingSince }} />
}

/** The script, one shot at a time. Its words take no touches, so an inset beneath them can still be dragged. */
export function Teleprompter ({ width }) {
  const isShown = useSelector(getIsScriptShown)
  const shot = useSelector(getShot)
  return isShown && (
    <View role='group' aria-label='Script' style={styles.strip}>
      <Words shot={shot} width={width} />
      <PrompterBar shot={shot} />
    </View>
  )
}

/** Stands where the script will be. */
export function AddScript () {
  const dispatch = useDispatch()
  const isShown = useSelector(state => getIsPrompterOn(state) && !getIsScriptShown(state) && !getIsTakeRunning(state))
  return isShown && <Button icon='edit' label='Add a script' onPress={() => dispatch(navigationActions.go('Script'))} style={[PLATE, styles.add]} />
}

const styles = StyleSheet.create({
  strip: { pointerEvents: 'box-none', paddingTop: space.xs },
  message: { pointerEvents: 'none', flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.s, paddingTop: space.m },
  add: { alignSelf: 'center', marginTop: space.m }
})
