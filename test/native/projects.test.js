// What ties ios/, android/ and patches/ to the JavaScript. A slip here would show only after a native build.
import { existsSync, readFileSync, readdirSync } from 'node:fs'
import path from 'node:path'

import { name as appName } from '../../app.json'
import { dependencies } from '../../package.json'
import { importsOf } from '../support/package-source'

const root = path.join(__dirname, '../..')
const read = file => readFileSync(path.join(root, file), 'utf8')
const matches = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found)

const plist = read('ios/ReelsRecorder/Info.plist')
const xcode = read('ios/ReelsRecorder.xcodeproj/project.pbxproj')
const manifest = read('android/app/src/main/AndroidManifest.xml')

const IOS_PERMISSIONS = {
  CAMERA: ['Camera', 'NSCameraUsageDescription'],
  MICROPHONE: ['Microphone', 'NSMicrophoneUsageDescription']
}

const phoneFiles = readdirSync(path.join(root, 'src'), { recursive: true }).filter(file => /\.native\.js$|\/phone\/.*\.js$/.test(file)).map(file => `src/${file}`)
const phoneCode = phoneFiles.map(read).join('\n')
const textFor = key => plist.match(new RegExp(`<key>${key}</key>\\s*<string>([^<]*)`))?.[1]

test('both projects start the component that the app registers', () => {
  expect(read('ios/ReelsRecorder/AppDelegate.swift')).toContain(`withModuleName: "${appName}"`)
  expect(read('android/app/src/main/java/com/reelsrecorder/MainActivity.kt')).toContain(`getMainComponentName(): String = "${appName}"`)
})

test('each permission that the code asks for is declared, on iOS with a handler and a text', () => {
  const [ios, android] = ['IOS', 'ANDROID'].map(platform => matches(phoneCode, new RegExp(`PERMISSIONS\\.${platform}\\.(\\w+)`, 'g')))
  const handlers = matches(read('ios/Podfile').match(/setup_permissions\((.*)\)/)[1], /'(\w+)'/g)

  expect(android).toEqual(expect.arrayContaining(['CAMERA', 'RECORD_AUDIO']))
  expect(matches(manifest, /"android\.permission\.(\w+)"/g).sort()).toEqual([...android, 'INTERNET'].sort())
  expect(handlers).toEqual(ios.map(name => IOS_PERMISSIONS[name][0]))
  // The camera roll asks for Photos by itself, and reads back what it has added.
  const keys = [...ios.map(name => IOS_PERMISSIONS[name][1]), 'NSPhotoLibraryAddUsageDescription', 'NSPhotoLibraryUsageDescription']
  expect(keys.filter(key => !textFor(key))).toEqual([])
})

test('each other app that the code looks for is declared', () => {
  expect(matches(plist.match(/LSApplicationQueriesSchemes<\/key>([^]*?)<\/array>/)[1], /<string>(\w+)/g)).toEqual(matches(phoneCode, /canOpenURL\('(\w+):/g))
  expect(matches(manifest, /<package android:name="([^"]+)"/g)).toEqual(matches(phoneCode, /isPackageInstalled\('([^']+)'/g))
})

test('each native library that the code imports is a direct dependency, as autolinking needs', () => {
  const requests = phoneFiles.flatMap(file => importsOf(path.join(root, file))).map(({ request }) => request)
  expect(requests.filter(request => /react-native/.test(request) && !(request in dependencies))).toEqual([])
})

test('the Xcode project refers only to objects that it defines and files that exist, and bundles the assets', () => {
  const defined = matches(xcode, /^\t\t([0-9A-F]{24}) /gm)
  expect(matches(xcode, /\b([0-9A-F]{24})\b/g).filter(id => !defined.includes(id))).toEqual([])
  expect(matches(xcode, /path = (ReelsRecorder\/[^;]+)/g).filter(file => !existsSync(path.join(root, 'ios', file)))).toEqual([])
  expect(xcode).toContain('lastKnownFileType = folder; name = assets; path = ../dist/assets;')
  expect(xcode.match(/isa = PBXResourcesBuildPhase[^}]+/)[0]).toContain('assets in Resources')
})

test('each Android resource that is named exists', () => {
  const resources = readdirSync(path.join(root, 'android/app/src/main/res'), { recursive: true }).filter(file => file.endsWith('.xml'))
  const texts = resources.map(file => read(`android/app/src/main/res/${file}`)).join('\n')
  const defined = [
    ...resources.map(file => file.replace(/(-\w+)?\/(\w+)\.xml/, '/$2')),
    ...[...texts.matchAll(/<(color|string|style) name="(\w+)"/g)].map(([, kind, name]) => `${kind}/${name}`)
  ]
  // Those that begin with abc_ are AppCompat's.
  expect(matches(manifest + texts, /[">]@(\w+\/(?!abc_)\w+)/g).filter(name => !defined.includes(name))).toEqual([])
})

test('the patch is for the VisionCamera that is installed', () => {
  expect(readdirSync(path.join(root, 'patches'))).toEqual([`react-native-vision-camera+${dependencies['react-native-vision-camera']}.patch`])
})
