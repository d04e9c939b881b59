// Redraws the phones' icons and launch images from src/icon.svg. Run it after changing that file.
const { readFileSync, writeFileSync } = require('node:fs')
const path = require('node:path')
const { chromium } = require('@playwright/test')

const { launchOptions } = require('./lib/chromium')
const { root } = require('./lib/programs')

const svg = readFileSync(path.join(root, 'src/icon.svg'), 'utf8')
const catalogue = path.join(root, 'ios/ReelsRecorder/Images.xcassets')

// The SVG shows the middle 72 units of Android's 108, so the path serves both as it is.
writeFileSync(path.join(root, 'android/app/src/main/res/drawable/mark.xml'), `<?xml version="1.0" encoding="utf-8"?>
<!-- Written by scripts/draw-icons.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="${svg.match(/ d="([^"]+)"/)[1]}" />
</vector>
`)

async function drawForIos () {
  const browser = await chromium.launch(launchOptions())
  const draw = async (markup, side, folder) => {
    const page = await browser.newPage({ viewport: { width: side, height: side } })
    await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${markup}`)
    await page.screenshot({ path: path.join(catalogue, folder, 'icon.png') })
  }
  // iOS rounds an app icon's corners itself.
  await draw(svg.replace(/ rx="\d+"/, ''), 1024, 'AppIcon.appiconset')
  await draw(svg, 288, 'LaunchIcon.imageset')
  await browser.close()
}

drawForIos()
