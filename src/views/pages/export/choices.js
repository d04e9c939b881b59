import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { Button } from '@components/button'
import { Choice } from '@components/choice'
import { Label } from '@components/label'
import { Slider } from '@components/slider'
import { getCaptioning } from '@core/captions'
import { exportActions, getCoverTimeMs, getEstimatedBytes, getExport } from '@core/exports'
import { previewActions } from '@core/preview'
import { getTimeline } from '@core/projects'
import { formatBytes, formatTenths } from '@core/utils'
import { space } from '@styles'

const RESOLUTIONS = [{ value: '1080p', label: '1080p' }, { value: '4k', label: '4K' }]
const COVER_STEP_MS = 100

function CoverScrubber () {
  const dispatch = useDispatch()
  const coverMs = useSelector(getCoverTimeMs)
  const { durationMs } = useSelector(getTimeline)

  useEffect(() => { dispatch(previewActions.seek(coverMs)) }, [dispatch, coverMs])

  return (
    <Slider
      label='Cover frame'
      value={coverMs}
      min={0}
      max={Math.max(0, Math.floor(durationMs) - 1)}
      step={COVER_STEP_MS}
      format={formatTenths}
      onSlide={reelMs => dispatch(previewActions.seek(reelMs))}
      onChange={reelMs => dispatch(exportActions.chooseCover(reelMs))}
    />
  )
}

export function Choices () {
  const dispatch = useDispatch()
  const { resolution, error } = useSelector(getExport)
  const bytes = useSelector(getEstimatedBytes)
  const waiting = useSelector(state => getCaptioning(state).stage && 'Captions are still being made. Export when they are ready.')
  return (
    <>
      <CoverScrubber />
      <View style={styles.row}>
        <Choice label='Resolution' options={RESOLUTIONS} value={resolution} onChange={chosen => dispatch(exportActions.chooseResolution(chosen))} />
        <Label kind='time' colour='muted'>about {formatBytes(bytes)}</Label>
      </View>
      {error && <Label role='alert' kind='small' colour='danger'>{error}</Label>}
      {waiting && <Label role='status' kind='small' colour='muted'>{waiting}</Label>}
      <Button label='Start export' kind='primary' reason={waiting} onPress={() => dispatch(exportActions.start())} style={styles.start} />
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.s },
  start: { minHeight: 52, marginTop: space.xs }
})
