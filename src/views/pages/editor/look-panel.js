import { useDispatch, useSelector } from 'react-redux'

import { Slider } from '@components/slider'
import { Toggle } from '@components/toggle'
import { getFaceProgress, getLook, lookActions } from '@core/look'
import { previewActions } from '@core/preview'
import { getProject } from '@core/projects'
import { timelineActions } from '@core/timeline'

import { Panel } from './panel'

const SLIDERS = { clearSkin: 'Clear Skin', reelLook: 'Reel Look' }

export function LookPanel ({ onClose }) {
  const dispatch = useDispatch()
  const look = useSelector(getLook)
  const faceProgress = useSelector(getFaceProgress)
  const mirrorFront = useSelector(state => getProject(state).mirrorFront)
  const hasFront = useSelector(state => getProject(state).takes.some(take => take.frontFileUri))
  return (
    <Panel title='Look' note={faceProgress !== null && `Finding faces ${Math.round(faceProgress * 100)}%`} onClose={onClose}>
      {Object.entries(SLIDERS).map(([name, label]) => (
        <Slider
          key={name}
          label={label}
          value={look[name]}
          min={0}
          max={100}
          onSlide={value => dispatch(previewActions.nudgeItem({ look: { [name]: value } }))}
          onChange={value => dispatch(lookActions.change({ [name]: value }))}
        />
      ))}
      <Toggle
        label='Mirror the front camera'
        value={mirrorFront}
        reason={!hasFront && 'This reel has no front camera footage.'}
        onChange={isOn => dispatch(timelineActions.setMirror(isOn))}
      />
    </Panel>
  )
}
