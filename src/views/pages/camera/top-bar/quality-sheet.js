import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { Choice } from '@components/choice'
import { Label } from '@components/label'
import { Sheet } from '@components/sheet'
import { Toggle } from '@components/toggle'
import { HAS_SAMPLE_CAMERAS, cameraActions, getQualityOptions, getUsesSamples } from '@core/camera'
import { space } from '@styles'

const FACETS = { resolution: 'Resolution', fps: 'Frame rate', hdr: 'Dynamic range' }

function Facet ({ name, options, onChange }) {
  const reasons = options.flatMap(({ reason }) => reason ? `${reason}.` : [])
  return (
    <View style={{ gap: space.s }}>
      <Label aria-hidden kind='control'>{name}</Label>
      <Choice label={name} options={options} value={options.find(({ checked }) => checked)?.value} onChange={onChange} />
      {reasons.length > 0 && <Label kind='small' colour='muted'>{reasons.join(' ')}</Label>}
    </View>
  )
}

export function QualitySheet ({ onClose }) {
  const dispatch = useDispatch()
  const options = useSelector(getQualityOptions)
  const usesSamples = useSelector(getUsesSamples)
  return (
    <Sheet title='Quality' onClose={onClose}>
      {Object.entries(FACETS).map(([facet, name]) => (
        <Facet key={facet} name={name} options={options[facet]} onChange={value => dispatch(cameraActions.chooseQuality({ [facet]: value }))} />
      ))}
      {HAS_SAMPLE_CAMERAS && (
        <Toggle label='Use sample cameras' hint='Generated pictures and speech, for trying the app' value={usesSamples} onChange={isOn => dispatch(cameraActions.chooseSamples(isOn))} />
      )}
    </Sheet>
  )
}
