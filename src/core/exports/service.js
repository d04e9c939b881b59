/**
 * Hands a finished reel, `{ path, title }`, to the world outside the app. A call fails with the code 'denied',
 * 'not-installed', 'unsupported', 'storage' or 'share'. Closing a share sheet without choosing is no failure.
 */
import { files } from '@core/files'
import { failure } from '@core/utils'

import { fileNameFor } from './file-name'

let downloadUri = null

async function openShareSheet ({ path, title }) {
  const shared = { files: [new File([await files.blob(path)], fileNameFor(title), { type: 'video/mp4' })] }
  if (!navigator.canShare?.(shared)) throw failure('unsupported', 'This browser has no share sheet. A saved reel can be posted from Instagram or YouTube.')
  await navigator.share(shared).catch(error => {
    if (error.name !== 'AbortError') throw failure('share', 'The share sheet could not be opened.', { cause: error })
  })
}

/** Lets go of what earlier calls made from the reel. */
function removeCopies () {
  if (downloadUri) files.release(downloadUri)
  downloadUri = null
}

export const exportService = {
  savedText: 'Saved to your downloads.',

  /** Resolves with the photo library's id for the video, or null where there is none to be had. */
  async saveToPhotos ({ path, title }) {
    downloadUri ??= await files.uri(path)
    Object.assign(document.createElement('a'), { href: downloadUri, download: fileNameFor(title) }).click()
    return null
  },

  /** Whether `openInstagram(reel, assetId)` wants the reel saved first. */
  savesForInstagram: true,
  openInstagram: openShareSheet,
  openShareSheet,
  removeCopies
}
