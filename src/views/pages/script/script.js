import { usePreventRemove } from '@react-navigation/native'
import { useRef, useState } from 'react'
import { StyleSheet, View, useWindowDimensions } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { Button } from '@components/button'
import { ConfirmSheet } from '@components/confirm-sheet'
import { Field } from '@components/field'
import { Label } from '@components/label'
import { navigationActions } from '@core/navigation'
import { LIMITS } from '@core/projects'
import { fitScript, getScript, getScriptFacts, insertCue, prompterActions } from '@core/prompter'
import { formatCount, formatDuration } from '@core/utils'
import { PageFrame } from '@layouts/page-frame'
import { space } from '@styles'

import { CueButtons } from './cue-buttons'
import { Reading } from './reading'

// Of the screen's height. The field then stays whole above the keyboard.
const FIELD_SHARE = 0.32

const withCommas = number => number.toLocaleString('en-US')

function Facts ({ length }) {
  const { wordCount, shotCount, readingMs } = useSelector(getScriptFacts)
  const facts = [formatCount(wordCount, 'word'), shotCount > 0 && formatCount(shotCount, 'shot'), wordCount > 0 && `about ${formatDuration(readingMs + 999)}`]
  return (
    <View style={styles.facts}>
      <Label kind='small' colour='muted' style={styles.fill}>{facts.filter(Boolean).join(' · ')}</Label>
      <Label kind='small' colour={length > LIMITS.scriptLength ? 'danger' : 'muted'}>{withCommas(length)} / {withCommas(LIMITS.scriptLength)}</Label>
    </View>
  )
}

/** Saves as it is typed. Text past the limit stays in the field, to be cut down there, and is not dropped without asking. */
export function ScriptPage ({ navigation }) {
  const dispatch = useDispatch()
  const { height } = useWindowDimensions()
  const [draft, setDraft] = useState(useSelector(getScript).text)
  const [selection, setSelection] = useState()
  const [leaving, setLeaving] = useState(null)
  const caret = useRef(draft.length)
  const input = useRef(null)
  const { text, excess } = fitScript(draft)

  usePreventRemove(excess > 0, ({ data }) => setLeaving(data.action))

  function write (typed) {
    setDraft(typed)
    setSelection(undefined)
    dispatch(prompterActions.write(typed))
  }

  function addCue (mode) {
    const cued = insertCue(draft, caret.current, mode)
    write(cued.text)
    caret.current = cued.caret
    setSelection({ start: cued.caret, end: cued.caret })
    input.current.focus()
  }

  return (
    <PageFrame scroll title='Teleprompter Script' actions={<Button kind='primary' label='Done' onPress={() => dispatch(navigationActions.back())} />}>
      <View style={styles.editor}>
        <Field
          ref={input}
          multiline
          label='Script'
          placeholder='Type or paste what you want to say.'
          value={draft}
          selection={selection}
          onChangeText={write}
          onSelectionChange={({ nativeEvent }) => {
            caret.current = nativeEvent.selection.end
            setSelection(undefined)
          }}
          error={excess > 0 && `Too long by ${formatCount(excess, 'character')}. Only the first ${withCommas(LIMITS.scriptLength)} are saved.`}
          inputStyle={[styles.input, { height: height * FIELD_SHARE }]}
        />
        <Facts length={text.length + excess} />
      </View>
      <CueButtons onInsert={addCue} />
      <Reading />
      {leaving && (
        <ConfirmSheet
          title='Cut the end of the script?'
          message={`A script holds ${withCommas(LIMITS.scriptLength)} characters. What comes after them will be lost.`}
          confirmLabel='Cut and leave'
          onConfirm={() => navigation.dispatch(leaving)}
          onClose={() => setLeaving(null)}
        />
      )}
    </PageFrame>
  )
}

const styles = StyleSheet.create({
  editor: { gap: 6 },
  input: { fontSize: 17, lineHeight: 24 },
  facts: { flexDirection: 'row', gap: space.s },
  fill: { flex: 1 }
})
