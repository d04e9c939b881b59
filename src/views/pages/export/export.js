import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { Button } from '@components/button'
import { Label } from '@components/label'
import { ProgressBar } from '@components/progress-bar'
import { ReelPlayer } from '@components/reel-player'
import { ReelPreview } from '@components/reel-preview'
import { StayAwake } from '@components/stay-awake'
import { useFileUri } from '@components/stored-image'
import { exportActions, getExport } from '@core/exports'
import { getFaceProgress } from '@core/look'
import { navigationActions } from '@core/navigation'
import { PageFrame } from '@layouts/page-frame'
import { space } from '@styles'

import { Choices } from './choices'
import { Destinations } from './destinations'

function Progress () {
  const dispatch = useDispatch()
  const progress = useSelector(state => getExport(state).progress)
  const faceProgress = useSelector(getFaceProgress)
  return (
    <>
      <StayAwake />
      <ProgressBar label={faceProgress === null ? 'Exporting' : 'Finding faces'} value={faceProgress ?? progress} />
      <Label kind='small' colour='muted'>Keep the app open until it finishes.</Label>
      <Button label='Cancel' onPress={() => dispatch(exportActions.cancel())} />
    </>
  )
}

function Result ({ path }) {
  const uri = useFileUri(path)
  return <View style={styles.result}>{uri && <ReelPlayer uri={uri} label='Exported reel' />}</View>
}

const FOOTERS = { choosing: <Choices />, exporting: <Progress />, done: <Destinations /> }

export function ExportPage () {
  const dispatch = useDispatch()
  const phase = useSelector(state => getExport(state).phase)
  const reel = useSelector(state => getExport(state).reel)
  const done = reel && <Button label='Done' kind='plain' onPress={() => dispatch(navigationActions.go('Projects'))} />
  return (
    <PageFrame title={reel ? 'Your reel is ready' : 'Export'} actions={done} footer={FOOTERS[phase]}>
      <View style={styles.stage}>{reel ? <Result path={reel.path} /> : <ReelPreview />}</View>
    </PageFrame>
  )
}

const styles = StyleSheet.create({
  stage: { flex: 1, padding: space.m },
  result: { flex: 1 }
})
