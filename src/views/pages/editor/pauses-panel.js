import { useEffect } from 'react'
import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { Button } from '@components/button'
import { Choice } from '@components/choice'
import { Label } from '@components/label'
import { PAUSE_STRENGTHS } from '@core/reel/pauses'
import { getPauseCuts, getPauseSearch, timelineActions } from '@core/timeline'
import { formatCount, formatSeconds } from '@core/utils'

import { Panel, Row } from './panel'

const STRENGTHS = [{ value: 'natural', label: 'Natural' }, { value: 'tight', label: 'Tight' }, { value: 'fast', label: 'Fast' }]

const describeCuts = (strength, { ranges, removedMs }) =>
  `${formatCount(ranges.length, 'pause')} over ${PAUSE_STRENGTHS[strength].overMs / 1000} s, marked in red. Cuts ${formatSeconds(removedMs)}.`

export function PausesPanel ({ onClose }) {
  const dispatch = useDispatch()
  const { strength, takes } = useSelector(getPauseSearch)
  const cuts = useSelector(getPauseCuts)
  const waiting = cuts.refusal ?? (takes ? null : 'Listening for pauses…')

  useEffect(() => {
    dispatch(timelineActions.findPauses('natural'))
    return () => { dispatch(timelineActions.dismissPauses()) }
  }, [dispatch])

  function apply () {
    dispatch(timelineActions.cutPauses(strength, takes))
    onClose()
  }

  return (
    <Panel title='Cut pauses' onClose={onClose}>
      <Choice label='Strength' options={STRENGTHS} value={strength} onChange={chosen => dispatch(timelineActions.findPauses(chosen))} />
      <Row>
        <Label role='status' aria-live='polite' kind='small' colour='muted' style={styles.status}>{waiting ?? describeCuts(strength, cuts)}</Label>
        <Button label='Apply' kind='primary' reason={waiting} onPress={apply} />
      </Row>
    </Panel>
  )
}

const styles = StyleSheet.create({
  status: { flex: 1 }
})
