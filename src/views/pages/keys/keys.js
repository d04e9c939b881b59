import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@components/button'
import { ConfirmSheet } from '@components/confirm-sheet'
import { Icon } from '@components/icon'
import { Label } from '@components/label'
import { SERVICES } from '@core/keys'
import { PageFrame } from '@layouts/page-frame'
import { radius, space, useTone } from '@styles'

import { ServiceSection } from './service-section'

const FACTS = [
  ['lock-outline', 'Your videos, reels and keys stay on this device. There is no account and no tracking.'],
  ['upload', 'When you tap Generate, the sound of your takes goes to the speech and timing services, or the caption text to the writer. The picture is never sent.'],
  ['vpn-key', 'A key goes only to the address that you saved it with.']
]

function NoKeyCard ({ notice, scriptOffer }) {
  return (
    <View style={[styles.card, { backgroundColor: useTone().raised }]}>
      {notice && (
        <View style={styles.row}>
          <Icon name='info-outline' size={20} colour='accent' />
          <Label role='alert' kind='control' style={styles.fill}>{notice}</Label>
        </View>
      )}
      {scriptOffer && (
        <View style={styles.row}>
          <Label kind='small' style={styles.fill}>No key? Your script can be timed to your voice on this device.</Label>
          <Button label='Use my script' {...scriptOffer} />
        </View>
      )}
    </View>
  )
}

export function Keys ({ firstOpen, notice, typed, onType, scriptOffer, leaving }) {
  const [open, setOpen] = useState(firstOpen)
  return (
    <PageFrame title='Keys' scroll>
      {(notice || scriptOffer) && <NoKeyCard notice={notice} scriptOffer={scriptOffer} />}
      <View>
        {SERVICES.map(name => (
          <ServiceSection
            key={name}
            name={name}
            isOpen={name === open}
            onToggle={() => setOpen(name === open ? null : name)}
            typed={typed[name]}
            onType={fields => onType(name, fields)}
          />
        ))}
      </View>
      {FACTS.map(([icon, fact]) => (
        <View key={icon} style={styles.fact}>
          <Icon name={icon} size={18} colour='muted' />
          <Label kind='small' colour='muted' style={styles.fill}>{fact}</Label>
        </View>
      ))}
      {leaving && <ConfirmSheet title='Leave without saving?' message='What you typed has not been saved.' confirmLabel='Leave' {...leaving} />}
    </PageFrame>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: { gap: space.s, padding: space.m, borderRadius: radius.m },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  fact: { flexDirection: 'row', gap: space.m }
})
