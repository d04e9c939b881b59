// react-native-share, and the apps that it hands files to.
const { readFileSync } = require('node:fs')
const { fileURLToPath } = require('node:url')

const { disk } = require('./disk')
const { isIos } = require('./platform')

const sharing = {
  /** `{ to: 'sheet' | 'instagram', bytes }`, with `assetId` in place of `bytes` for a video in Photos. */
  shared: [],
  hasInstagram: true,
  /** The user closes the sheet without choosing. */
  dismisses: false,
  reset: () => Object.assign(sharing, { shared: [], hasInstagram: true, dismisses: false })
}

function read (url) {
  const file = fileURLToPath(url)
  if (!isIos() && !file.startsWith(disk.caches)) throw new Error('Failed to find configured root that contains the file')
  return readFileSync(file)
}

const Share = {
  Social: { INSTAGRAM: 'instagram' },

  async open ({ url, failOnCancel = true }) {
    const bytes = read(url)
    if (sharing.dismisses && failOnCancel) throw new Error('User did not share')
    if (!sharing.dismisses) sharing.shared.push({ to: 'sheet', bytes })
    return { success: !sharing.dismisses }
  },

  async shareSingle ({ social, url, type }) {
    if (!sharing.hasInstagram) throw new Error('Not installed')
    if (isIos() && !url.startsWith('ph://')) throw new Error('Instagram would open on an empty library')
    // Android logs this and never answers.
    if (!isIos() && !type) return new Promise(() => {})
    sharing.shared.push(isIos() ? { to: social, assetId: url } : { to: social, bytes: read(url) })
    return { success: true }
  },

  async isPackageInstalled (name) {
    if (isIos()) throw new Error('Not implemented')
    return { isInstalled: name === 'com.instagram.android' && sharing.hasInstagram }
  }
}

module.exports = { sharing, library: { __esModule: true, default: Share } }
