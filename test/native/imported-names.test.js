// Metro does not check names, and the fakes would accept any. These tests read the installed libraries.
import { readFileSync, readdirSync } from 'node:fs'
import path from 'node:path'

import { dependencies } from '../../package.json'
import { exportsOf, importsOf, membersOf } from '../support/package-source'

const root = path.join(__dirname, '../..')
const isNative = request => Object.keys(dependencies).some(name => /react-native-/.test(name) && request.startsWith(name)) && !request.endsWith('.ttf')
const isBuiltIn = member => member in String.prototype

const imports = readdirSync(path.join(root, 'src'), { recursive: true })
  .filter(name => /(?<!\.test)\.js$/.test(name))
  .map(name => path.join(root, 'src', name))
  .filter(file => /react-native/.test(readFileSync(file, 'utf8')))
  .flatMap(file => importsOf(file).map(found => ({ ...found, file: path.relative(root, file) })))

const requests = [...new Set(imports.map(({ request }) => request).filter(isNative))].sort()

test.each(requests)('each name that the app takes from %s exists in it', request => {
  const [exported, declared] = [exportsOf(request), membersOf(request)]
  const unknown = imports.filter(found => found.request === request).flatMap(({ file, name, members }) =>
    [...exported.has(name) ? [] : [name], ...members.filter(member => !declared.has(member) && !isBuiltIn(member))].map(name => `${name} in ${file}`))
  expect(unknown).toEqual([])
})

test('each name that the app takes from react-native exists in it', () => {
  const exported = Object.keys(jest.requireActual('react-native'))
  expect(imports.filter(({ request, name }) => request === 'react-native' && !exported.includes(name))).toEqual([])
})

test('the reader tells what a library has from what it has not', () => {
  expect(requests).toEqual(expect.arrayContaining(['react-native-vision-camera', 'react-native-audio-api', '@dr.pogodin/react-native-fs']))
  expect(exportsOf('react-native-vision-camera')).toContain('VisionCamera')
  expect(membersOf('react-native-vision-camera')).toContain('createCameraSession')
  // These are version 4's, and a type.
  expect(exportsOf('react-native-vision-camera')).not.toContain('useFrameProcessor')
  expect(exportsOf('react-native-vision-camera')).not.toContain('CameraSession')
  expect(membersOf('react-native-vision-camera')).not.toContain('takePhoto')
})
