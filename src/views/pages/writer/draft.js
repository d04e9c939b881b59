import { StyleSheet, View } from 'react-native'

import { Button } from '@components/button'
import { Label } from '@components/label'
import { radius, space, useTone } from '@styles'

const Section = ({ title, children }) => (
  <View style={styles.section}>
    <Label role='heading' kind='control' colour='muted'>{title}</Label>
    {children}
  </View>
)

function Card ({ name, text, kind, onCopy, children }) {
  const tone = useTone()
  return (
    <View style={[styles.card, { backgroundColor: tone.raised, borderColor: tone.hairline }]}>
      <Label selectable kind={kind} style={styles.text}>{text}</Label>
      <View style={styles.actions}>
        {children}
        <Button label='Copy' name={`Copy ${name}`} icon='content-copy' kind='plain' onPress={() => onCopy(text)} style={styles.action} />
      </View>
    </View>
  )
}

export function Draft ({ draft: { hooks, caption, hashtags }, isOnVideo, onCopy, onInsert }) {
  const insertButton = (hook, name) => isOnVideo(hook)
    ? { label: 'On the video', name: `On the video: ${name}`, icon: 'check', reason: 'This hook is on the video. Move it or remove it in the Editor.' }
    : { label: 'Add to video', name: `Add to video: ${name}`, icon: 'text-fields', onPress: () => onInsert(hook) }

  return (
    <>
      <Section title='Hooks'>
        {hooks.map((hook, at) => (
          <Card key={hook} name={`hook ${at + 1}`} text={hook} kind='heading' onCopy={onCopy}>
            <Button {...insertButton(hook, `hook ${at + 1}`)} kind='plain' style={styles.action} />
          </Card>
        ))}
      </Section>
      <Section title='Caption'>
        <Card name='caption' text={caption} onCopy={onCopy} />
      </Section>
      {hashtags.length > 0 && (
        <Section title='Hashtags, best first'>
          <Card name='hashtags' text={hashtags.join(' ')} onCopy={onCopy} />
        </Section>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  section: { gap: space.s },
  card: { paddingTop: space.m, borderWidth: 1, borderRadius: radius.m },
  text: { paddingHorizontal: space.l },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', paddingRight: space.xs },
  action: { paddingHorizontal: space.m }
})
