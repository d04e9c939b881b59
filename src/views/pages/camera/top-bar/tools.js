import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { Button } from '@components/button'
import { Label } from '@components/label'
import { describeQuality, getQuality } from '@core/camera'
import { getSettings, settingsActions } from '@core/settings'
import { space } from '@styles'

import { QualitySheet } from './quality-sheet'
import { TOOLS_HEIGHT, Tool } from './tool'

const TIMES = {
  countdownSec: { name: 'Timer', icon: 'timer', choices: [3, 5, 10] },
  defaultLimitSec: { name: 'Auto-stop', icon: 'hourglass-bottom', choices: [15, 30, 60, 90, 180] }
}

const SWITCHES = {
  palmEnabled: { label: 'Palm control', caption: 'Palm', icon: 'front-hand' },
  ghostEnabled: { label: 'Ghost', caption: 'Ghost', icon: 'layers' },
  prompterEnabled: { label: 'Teleprompter', caption: 'Prompter', icon: 'subject' }
}

const describeTime = seconds => seconds > 90 ? `${seconds / 60} min` : `${seconds} s`

/** Takes the place of the tools until a time is picked. */
function TimeTray ({ name, choices, value, onChange }) {
  return (
    <View style={[styles.row, styles.tray]}>
      <Label aria-hidden kind='caption' maxFontSizeMultiplier={1.1}>{name}</Label>
      <View role='radiogroup' aria-label={name} style={styles.times}>
        {choices.map(seconds => (
          <Button key={seconds} role='radio' label={describeTime(seconds)} aria-checked={seconds === value} kind={seconds === value ? 'primary' : 'plain'} onPress={() => onChange(seconds)} style={styles.time} />
        ))}
      </View>
    </View>
  )
}

export function Tools () {
  const dispatch = useDispatch()
  const settings = useSelector(getSettings)
  const quality = useSelector(getQuality)
  const [open, setOpen] = useState(null)

  const change = (setting, value) => {
    dispatch(settingsActions.change({ [setting]: value }))
    setOpen(null)
  }

  if (open in TIMES) return <TimeTray {...TIMES[open]} value={settings[open]} onChange={seconds => change(open, seconds)} />
  return (
    <View style={styles.row}>
      <Tool
        icon={quality?.hdr ? 'hdr-on' : 'high-quality'}
        label={quality ? `Quality: ${describeQuality(quality)}` : 'Quality'}
        caption={quality ? describeQuality({ ...quality, hdr: false }) : 'Quality'}
        reason={quality ? null : 'Waiting for the camera'}
        onPress={() => setOpen('quality')}
      />
      {Object.entries(TIMES).map(([setting, { name, icon }]) => (
        <Tool key={setting} icon={icon} label={`${name}: ${describeTime(settings[setting])}`} caption={describeTime(settings[setting])} onPress={() => setOpen(setting)} />
      ))}
      {Object.entries(SWITCHES).map(([setting, tool]) => (
        <Tool key={setting} {...tool} isOn={settings[setting]} onPress={() => change(setting, !settings[setting])} />
      ))}
      {open === 'quality' && <QualitySheet onClose={() => setOpen(null)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { height: TOOLS_HEIGHT, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  tray: { gap: space.s, paddingLeft: space.l, paddingRight: space.s },
  times: { flex: 1, flexDirection: 'row' },
  time: { flex: 1, paddingHorizontal: 0 }
})
