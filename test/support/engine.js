// Runs the built engine in Chromium, with no app around it, on files in a temporary folder.
// Jobs go through the phone's own page and bridge code; only the WebView and the file library are stood in for.
const fs = require('node:fs')
const os = require('node:os')
const path = require('node:path')
const { chromium, expect, test: base } = require('@playwright/test')

const { launchOptions } = require('../../scripts/lib/chromium')
require('./source')
const { linkWebView } = require('../../src/core/engine/bridge')
const { engineFailure } = require('../../src/core/engine/failures')
const { enginePage } = require('../../src/core/engine/page')
const { fileFailure } = require('../../src/core/files/failures')
const { makePlan } = require('../../src/core/reel/plan')

const assets = { readBase64: name => fs.promises.readFile(path.join(__dirname, '../../dist/assets', name), 'base64') }

/** A temporary folder: `files` is the phone's file service on it, and the rest is for the test. */
function createStorage () {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'reel-engine-'))
  const file = name => path.join(folder, name)
  const made = name => {
    fs.mkdirSync(path.dirname(file(name)), { recursive: true })
    return file(name)
  }
  const found = name => {
    if (!fs.existsSync(file(name))) throw fileFailure('missing')
    return file(name)
  }
  const put = (name, source) => fs.writeFileSync(made(name), fs.readFileSync(source))
  const withFile = (opened, task) => {
    try {
      return task(opened)
    } finally {
      fs.closeSync(opened)
    }
  }

  return {
    /** The path on disk of one of the app's files. */
    file,
    /** Copies a file from disk into the app's folder. */
    put,
    /** Stores what seed.js's buildProject gives, and returns its plan. */
    putProject ({ project, media }) {
      for (const [name, source] of Object.entries(media)) put(name, source)
      return makePlan(project)
    },
    putPicture (dataUrl) {
      fs.writeFileSync(file('canvas.png'), dataUrl.split(',')[1], 'base64')
      return file('canvas.png')
    },
    refuseAsFull () {
      throw fileFailure('disk-full')
    },
    erase: () => fs.rmSync(folder, { recursive: true, force: true }),

    files: {
      size: name => fs.statSync(found(name)).size,
      exists: name => fs.existsSync(file(name)),
      remove: name => fs.rmSync(file(name), { recursive: true, force: true }),
      move: (from, to) => fs.renameSync(found(from), made(to)),
      readBase64: (name, position = 0, length = Infinity) => withFile(fs.openSync(found(name)), opened => {
        const bytes = Buffer.alloc(Math.max(0, Math.min(length, fs.fstatSync(opened).size - position)))
        fs.readSync(opened, bytes, 0, bytes.length, position)
        return bytes.toString('base64')
      }),
      writeBase64: (name, text, position = 0) => withFile(fs.openSync(made(name), fs.constants.O_RDWR | fs.constants.O_CREAT), opened => {
        const bytes = Buffer.from(text, 'base64')
        fs.writeSync(opened, bytes, 0, bytes.length, position)
      })
    }
  }
}

const READ_CANVAS = "document.querySelector('canvas').toDataURL()"

/** The script that react-native-webview runs for `postMessage` on each phone. */
const deliver = (platform, text) =>
  `void ${platform === 'ios' ? 'window' : 'document'}.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data: text })}))`

/** A Chromium page as Android's WebView. With `onReport` it holds a player. */
async function openWebView (browser, storage, { onReport } = {}) {
  const page = await browser.newPage({ viewport: { width: 270, height: 480 }, deviceScaleFactor: 2 })
  const devTools = await page.context().newCDPSession(page)
  const { html, baseUrl } = enginePage({ hasCanvas: Boolean(onReport) })
  const complaints = []
  // A message to a page that has gone is lost, as it is on a phone.
  const post = text => devTools.send('Runtime.evaluate', { expression: deliver('android', text) }).catch(() => {})
  const link = linkWebView({ post, files: storage.files, assets, onReport, onFailed () {} })

  devTools.on('Runtime.bindingCalled', ({ payload }) => link.receive(payload))
  page.on('crash', () => link.fail(engineFailure('engine-died')))
  page.on('pageerror', error => complaints.push(error.stack))
  page.on('console', message => /garbage collected without|Content Security/.test(message.text()) && complaints.push(message.text()))
  await devTools.send('Runtime.enable')
  await devTools.send('Runtime.addBinding', { name: 'postToApp' })
  await page.addInitScript('window.ReactNativeWebView = { postMessage: text => postToApp(text) }')
  await page.route(baseUrl, route => route.fulfill({ contentType: 'text/html', body: html }))
  await page.goto(baseUrl)

  return {
    page,
    devTools,
    /** Uncaught errors, frames that were never closed, and anything that the page's policy blocked. */
    complaints,
    run: (...args) => link.call(...args).catch(error => {
      throw Object.assign(error, { stack: error.detail ?? error.stack })
    }),
    /** The path of a picture of the player's canvas. */
    readCanvas: async () => storage.putPicture(await page.evaluate(READ_CANVAS)),
    kill: () => devTools.send('Page.crash').catch(() => {}),
    close () {
      link.close()
      return page.close()
    }
  }
}

/** For benchmarks: the `engine` fixture, in a browser of its own that starts with these switches. */
async function startEngine (...switches) {
  const browser = await chromium.launch(launchOptions(...switches))
  const storage = createStorage()
  const webView = await openWebView(browser, storage)
  return { ...storage, ...webView, browser, storage, close: () => browser.close().finally(storage.erase) }
}

const test = base.extend({
  storage: async ({ browserName }, use) => {
    const storage = createStorage()
    await use(storage)
    storage.erase()
  },

  /** Opens WebViews on the storage. The test fails if any of them has a complaint. */
  open: async ({ browser, storage }, use) => {
    const opened = []
    await use(async options => opened[opened.push(await openWebView(browser, storage, options)) - 1])
    await Promise.all(opened.map(webView => webView.close()))
    expect(opened.flatMap(webView => webView.complaints)).toEqual([])
  },

  /** `run(job, args, { onProgress, signal })`, with the storage's `put`, `putProject` and `file`. */
  engine: async ({ open, storage }, use) => use({ ...storage, ...await open() })
})

module.exports = { test, expect, assets, deliver, openWebView, READ_CANVAS, startEngine }
