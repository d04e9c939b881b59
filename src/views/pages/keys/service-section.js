import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { Control } from '@components/control'
import { Icon } from '@components/icon'
import { Label } from '@components/label'
import { getService } from '@core/keys'
import { space, useTone } from '@styles'

import { ServiceForm } from './service-form'

const WORDING = {
  speech: { title: 'Speech', purpose: 'Turns your voice into captions' },
  timing: { title: 'Timing', purpose: 'Optional: exact times for each word' },
  writer: { title: 'Writer', purpose: 'Writes hooks, a caption and hashtags' }
}

export function ServiceSection ({ name, isOpen, onToggle, ...form }) {
  const tone = useTone()
  const { saved } = useSelector(state => getService(state, name))
  const { title, purpose } = WORDING[name]
  return (
    <View style={[styles.section, { borderColor: tone.hairline }]}>
      <Control aria-expanded={isOpen} onPress={onToggle} style={styles.header}>
        <View style={styles.fill}>
          <View style={styles.title}>
            <Label kind='heading'>{title} service</Label>
            <Label kind={saved ? 'time' : 'small'} colour='muted'>{saved?.maskedKey ?? 'No key'}</Label>
          </View>
          <Label kind='small' colour='muted'>{purpose}</Label>
        </View>
        <Icon name={isOpen ? 'expand-less' : 'expand-more'} colour='muted' />
      </Control>
      {isOpen && <ServiceForm name={name} title={title} {...form} />}
    </View>
  )
}

const styles = StyleSheet.create({
  section: { borderBottomWidth: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingVertical: space.m },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.s },
  fill: { flex: 1, gap: 2 }
})
