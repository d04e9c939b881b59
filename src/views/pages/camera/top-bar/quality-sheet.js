import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { Choice } from '@components/choice'
import { Label } from '@components/label'
import { Sheet } from '@components/sheet'
import { cameraActions, getQualityOptions } from '@core/camera'
import { space } from '@styles'

import { SamplesToggle } from '../sample-controls'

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
  return (
    <Sheet title='Quality' onClose={onClose}>
      {Object.entries(FACETS).map(([facet, name]) => (
        <Facet key={facet} name={name} options={options[facet]} onChange={value => dispatch(cameraActions.chooseQuality({ [facet]: value }))} />
      ))}
      <SamplesToggle />
    </Sheet>
  )
}
