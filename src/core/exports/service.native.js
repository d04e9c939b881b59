// The contract is in service.js.
import * as fs from '@dr.pogodin/react-native-fs'
import { CameraRoll } from '@react-native-camera-roll/camera-roll'
import { Linking, Platform } from 'react-native'
import { PERMISSIONS, RESULTS, request } from 'react-native-permissions'
import Share from 'react-native-share'

import { files } from '@core/files'
import { failure } from '@core/utils'

const IS_IOS = Platform.OS === 'ios'
const TYPE = 'video/mp4'
const COPIES = `${fs.CachesDirectoryPath}/shared-reels`
const FIRST_ANDROID_WITH_MEDIA_STORE = 29

const denied = () => failure('denied', 'The app may not add to Photos. You can allow it in Settings, or use the share sheet instead.')

const explainShare = cause => { throw failure('share', 'The reel could not be shared.', { cause }) }

/** Android's file provider serves only the cache folder. */
async function shareableUri (path) {
  if (IS_IOS) return files.uri(path)
  const copy = `${COPIES}/${path.split('/').pop()}`
  if (!await fs.exists(copy)) {
    await fs.mkdir(COPIES)
    await fs.copyFile(files.absolute(path), copy).catch(async cause => {
      await removeCopies()
      throw failure('storage', 'There is not enough space to share the reel.', { cause })
    })
  }
  return `file://${copy}`
}

async function removeCopies () {
  if (await fs.exists(COPIES)) await fs.unlink(COPIES)
}

async function saveToPhotos ({ path }) {
  // On iOS the library asks for itself.
  const mustAsk = !IS_IOS && Platform.Version < FIRST_ANDROID_WITH_MEDIA_STORE
  if (mustAsk && await request(PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE) !== RESULTS.GRANTED) throw denied()
  const uri = await files.uri(path)
  try {
    return (await CameraRoll.saveAsset(uri, { type: 'video' })).node.image.uri
  } catch (error) {
    if (error.code?.startsWith('E_PHOTO_LIBRARY_AUTH')) throw denied()
    // Allowed only to add, the library saves the video, fails to read it back, and rejects without a system error.
    if (error.code === 'E_UNABLE_TO_SAVE' && error.domain === 'RCTErrorDomain') return null
    throw failure('storage', 'The reel could not be saved to Photos. Check that there is space for it.', { cause: error })
  }
}

async function openShareSheet ({ path }) {
  await Share.open({ url: await shareableUri(path), type: TYPE, failOnCancel: false }).catch(explainShare)
}

// Asked first, because the library would otherwise open the app store.
const hasInstagram = async () => IS_IOS
  ? Linking.canOpenURL('instagram://library')
  : (await Share.isPackageInstalled('com.instagram.android')).isInstalled

async function openInstagram (reel, assetId) {
  if (!await hasInstagram()) throw failure('not-installed', 'Instagram is not installed on this phone.')
  // Instagram on iOS opens only a video in Photos; its share extension takes a file.
  if (IS_IOS && !assetId) return openShareSheet(reel)
  const url = IS_IOS ? assetId : await shareableUri(reel.path)
  await Share.shareSingle({ social: Share.Social.INSTAGRAM, url, type: TYPE }).catch(explainShare)
}

export const exportService = { savedText: 'Saved to Photos.', saveToPhotos, savesForInstagram: IS_IOS, openInstagram, openShareSheet, removeCopies }
