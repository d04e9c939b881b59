// Opens every screen, and everything that its buttons open, and looks for what the browser forgives and a phone does not.
import { fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native'
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { Platform, StyleSheet } from 'react-native'
import styleAttributes from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes'

import { getIsCameraReady } from '@core/camera'
import { getScreen, navigationActions } from '@core/navigation'
import { getProject, projectActions } from '@core/projects'
import { SCREENS } from '@views/routes'

import { makeVideo } from '../support/media'
import { launch, pause, sees, until } from '../support/phone/app'
import { rows } from '../support/phone/async-storage'
import { disk } from '../support/phone/disk'
import { uiThreadFaults } from '../support/phone/ui-thread'
import { webViews } from '../support/phone/webview'
import { evenLine, seedProject } from '../support/seed'

jest.mock('@core/palm/watcher', () => require('../support/phone/blind-watcher'))
jest.mock('react-native-reanimated', () => require('../support/phone/ui-thread').watchHooks('react-native-reanimated'))
jest.mock('react-native-gesture-handler', () => require('../support/phone/ui-thread').watchHooks('react-native-gesture-handler'))
jest.mock('../support/source', () => ({}))

const accessibility = readFileSync(require.resolve('react-native/Libraries/Components/View/ViewAccessibility'), 'utf8')
const ROLES = accessibility.match(/export type Role =([^;]+)/)[1].match(/\w+/g)
// The native side throws on a fraction.
const WHOLE_NUMBERS = ['aria-valuemin', 'aria-valuemax', 'aria-valuenow']

// These leave the screen, or start work that has a test of its own.
const NOT_PRESSED = /^(Go back|Close camera|Next|New Reel|Record|Delete|Start export|Generate|Use my script|Captions|Export)/
const CLOSERS = /^(Done|Close(?! camera))/
const CONTROLS = ['button', 'tab', 'radio', 'switch']

const isHost = ({ type }) => typeof type === 'string'
const textOf = node => typeof node === 'string' ? node : node.children.map(textOf).join('')
const labelOf = node => node.props['aria-label'] ?? node.props.accessibilityLabel ?? textOf(node)

function faultsOf ({ type, props: { style, role, ...props }, children }) {
  const styles = Object.entries(StyleSheet.flatten(style) ?? {})
  const faultsIn = child => typeof child !== 'string' ? faultsOf(child) : type === 'Text' || child === '' ? [] : `"${child}" is outside a Text`
  return [
    ...styles.filter(([name]) => !(name in styleAttributes)).map(([name]) => `the style ${name} is unknown`),
    ...styles.filter(([, value]) => /^(NaN|-?Infinity|[\d.]+(px|r?em|v[hw]))$/.test(value)).map(([name, value]) => `${name} is ${value}`),
    ...WHOLE_NUMBERS.filter(name => !Number.isInteger(props[name] ?? 0)).map(name => `${name} is ${props[name]}`),
    ...role && !ROLES.includes(role) ? [`the role ${role} is unknown`] : [],
    ...Platform.OS === 'ios' && type === 'Modal' ? ['a Modal cannot follow or cover another'] : [],
    ...Platform.OS === 'android' && CONTROLS.includes(role) && props.accessibilityState.disabled === undefined ? [`a ${role} that was disabled would stay so`] : [],
    ...children?.flatMap(faultsIn) ?? []
  ]
}

const storage = {
  writeFile (name, content) {
    mkdirSync(path.dirname(disk.pathOf(name)), { recursive: true })
    writeFileSync(disk.pathOf(name), content)
  },
  writeRecord: (key, text) => rows.set(`reels/${key}`, text)
}

let app, project, complaints

beforeAll(async () => {
  Object.assign(webViews.jobs, { canDecode: () => true, decodeSound: () => ({ voiceEndMs: 0 }), findPauses: () => ({ takes: [] }) })
  const footage = makeVideo({ seconds: 3, width: 90, height: 160 })
  project = await seedProject(storage, {
    script: { text: '[selfie]\nHello there.\n[dual]\nLook at this.' },
    takes: [{ front: footage, lines: [evenLine('Hello there', 0, 1000)] }, { front: footage, back: footage }]
  })
})

beforeEach(async () => {
  complaints = jest.spyOn(console, 'error').mockClear()
  uiThreadFaults.clear()
  app = launch()
  await sees(project.title)
})

afterEach(() => app.quit())

async function show (name) {
  const state = app.store.getState()
  if (getScreen(state) === name) return
  if (!getProject(state).id) {
    app.store.dispatch(projectActions.open(project.id))
    await until(() => getScreen(app.store.getState()) === 'Editor')
  }
  app.store.dispatch(navigationActions.go(name))
  await until(() => getScreen(app.store.getState()) === name)
}

test.each(Object.keys(SCREENS))('%s draws only what a phone can, whichever of its buttons is pressed', async name => {
  const pressed = new Set()
  const faults = new Set()
  const isWorthPressing = label => CLOSERS.test(label) ? name !== 'Script' : !pressed.has(label) && !NOT_PRESSED.test(label)

  while (true) {
    await show(name)
    await until(() => name !== 'Camera' || getIsCameraReady(app.store.getState()))
    await pause(0)
    for (const fault of faultsOf(screen.toJSON())) faults.add(fault)

    // Going from the last to the first, a panel's contents come before the button that closes it.
    const controls = screen.UNSAFE_root.findAll(node => isHost(node) && CONTROLS.includes(node.props.role)).filter(node => !isHiddenFromAccessibility(node))
    const next = controls.findLast(control => isWorthPressing(labelOf(control)))
    if (!next) break
    pressed.add(labelOf(next))
    fireEvent.press(next)
  }

  expect(pressed.size).toBeGreaterThan(0)
  expect([...faults, ...uiThreadFaults, ...complaints.mock.calls]).toEqual([])
})
