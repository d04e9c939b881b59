// Forked by chromium-webview.js, since Playwright does not load inside Jest. Each WebView is a page, driven over IPC.
const { chromium } = require('@playwright/test')

const { launchOptions } = require('../../../scripts/lib/chromium')
const { deliver } = require('../engine')

const browser = chromium.launch(launchOptions())
const pages = new Map()

async function openPage (id, { html, baseUrl }) {
  const page = await (await browser).newPage({ viewport: { width: 180, height: 320 } })
  await page.exposeFunction('postToApp', data => process.send({ id, data }))
  await page.addInitScript('window.ReactNativeWebView = { postMessage: text => postToApp(text) }')
  await page.route(baseUrl, route => route.fulfill({ contentType: 'text/html', body: html }))
  await page.goto(baseUrl)
  return { page, devTools: await page.context().newCDPSession(page) }
}

process.on('message', async ({ id, source, platform, text }) => {
  if (source) return pages.set(id, openPage(id, source))
  const { page, devTools } = await pages.get(id)
  // A message to a page that has gone is lost, as it is on a phone.
  await (text === undefined ? page.close() : devTools.send('Runtime.evaluate', { expression: deliver(platform, text) })).catch(() => {})
})

process.on('disconnect', async () => {
  await (await browser).close()
  process.exit()
})
