// @react-native-camera-roll/camera-roll, and the photo library behind it.
const { readFileSync } = require('node:fs')
const { fileURLToPath } = require('node:url')

const { permissions } = require('./permissions')
const { isIos } = require('./platform')

const photos = {
  /** `{ uri, bytes }` of each saved video. */
  videos: [],
  /** iOS: the user lets the app add to Photos but not read it. */
  isAddOnly: false,
  isFull: false,
  reset: () => Object.assign(photos, { videos: [], isAddOnly: false, isFull: false })
}

// React Native gives a rejection that has no NSError its own domain.
const rejection = (code, message, domain = 'RCTErrorDomain') => Object.assign(new Error(message), { code }, isIos() && { domain })

async function saveAsset (uri, { type }) {
  if (type !== 'video' || !uri.endsWith('.mp4')) throw new Error('It would be saved as a picture')
  const needsPermission = !isIos() && require('react-native').Platform.Version < 29
  if (isIos() && permissions.refused.has('photos')) throw rejection('E_PHOTO_LIBRARY_AUTH_DENIED', 'Access to photo library was denied')
  if (needsPermission && !permissions.granted.has('photos')) throw rejection('EUNSPECIFIED', 'Permission denied')
  if (photos.isFull) throw rejection(isIos() ? 'E_UNABLE_TO_SAVE' : 'EUNSPECIFIED', 'No space left on device', 'PHPhotosErrorDomain')

  const number = photos.videos.length + 1
  const video = { uri: isIos() ? `ph://ASSET-${number}/L0/001` : `content://media/external/video/media/${number}`, bytes: readFileSync(fileURLToPath(uri)) }
  photos.videos.push(video)
  if (isIos() && photos.isAddOnly) throw rejection('E_UNABLE_TO_SAVE', 'Unknown error from a native module')
  return { node: { image: { uri: video.uri } } }
}

module.exports = { photos, library: { CameraRoll: { saveAsset } } }
