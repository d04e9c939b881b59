// The contract is in service.js.
import * as fs from '@dr.pogodin/react-native-fs'
import { toByteArray } from 'base64-js'
import { Platform } from 'react-native'

const copies = new Map()

// Android keeps assets inside the APK. They are copied out once for each launch, so an update's are never stale.
async function copyOut (name) {
  const path = `${fs.CachesDirectoryPath}/asset-${name.replaceAll('/', '-')}`
  await fs.copyFileAssets(`assets/${name}`, path)
  return path
}

async function locate (name) {
  if (Platform.OS === 'ios') return `${fs.MainBundlePath}/assets/${name}`
  if (!copies.has(name)) {
    copies.set(name, copyOut(name).catch(error => {
      copies.delete(name)
      throw error
    }))
  }
  return copies.get(name)
}

const readBase64 = async name => Platform.OS === 'ios'
  ? fs.readFile(await locate(name), 'base64')
  : fs.readFileAssets(`assets/${name}`, 'base64')

export const assets = {
  locate,
  readBytes: async name => toByteArray(await readBase64(name)),
  /** Phone only, for the engine's bridge, which carries strings. */
  readBase64
}
