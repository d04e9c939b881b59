// Fonts, models and WASM come out of their packages at build time, so none of them is in the repository.
const { cpSync, mkdirSync, readFileSync, writeFileSync } = require('node:fs')
const path = require('node:path')

const { licenceText } = require('./licences')
const { root } = require('./programs')

const COPIED = {
  'fonts/anton.ttf': '@expo-google-fonts/anton/400Regular/Anton_400Regular.ttf',
  'fonts/bebas-neue.ttf': '@expo-google-fonts/bebas-neue/400Regular/BebasNeue_400Regular.ttf',
  'fonts/inter.ttf': '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
  'fonts/montserrat.ttf': '@expo-google-fonts/montserrat/800ExtraBold/Montserrat_800ExtraBold.ttf',
  'fonts/poppins.ttf': '@expo-google-fonts/poppins/700Bold/Poppins_700Bold.ttf',
  'models/hand_landmark_full.tflite': '@mediapipe/hands/hand_landmark_full.tflite',
  'wasm/litert_wasm_compat_internal.js': '@litertjs/core/wasm/litert_wasm_compat_internal.js',
  'wasm/litert_wasm_compat_internal.wasm': '@litertjs/core/wasm/litert_wasm_compat_internal.wasm'
}

const PACKED = {
  'models/palm_detection_lite.tflite': '@mediapipe/hands/hands_solution_packed_assets',
  'models/face_detection_short_range.tflite': '@mediapipe/face_mesh/face_mesh_solution_packed_assets',
  'models/face_landmark.tflite': '@mediapipe/face_mesh/face_mesh_solution_packed_assets'
}

const installed = file => path.join(root, 'node_modules', file)

// MediaPipe joins several files into one; its loader script lists their byte ranges.
function unpack (pack, name) {
  const loader = readFileSync(installed(`${pack}_loader.js`), 'utf8')
  const { files } = JSON.parse(loader.match(/loadPackage\((\{.*\})\)/)[1])
  const { start, end } = files.find(({ filename }) => path.basename(filename) === name)
  return readFileSync(installed(`${pack}.data`)).subarray(start, end)
}

function gatherAssets (folder) {
  for (const [name, file] of Object.entries(COPIED)) cpSync(installed(file), path.join(folder, name))
  for (const [name, pack] of Object.entries(PACKED)) {
    mkdirSync(path.dirname(path.join(folder, name)), { recursive: true })
    writeFileSync(path.join(folder, name), unpack(pack, path.basename(name)))
  }
  writeFileSync(path.join(folder, 'licences.txt'), licenceText())
}

module.exports = { gatherAssets }
