const { execFileSync } = require('node:child_process')

/** Films what the browser really paints while `act` runs. Returns each frame, small, as media.js's readFrame does. */
async function filmScreen (page, act) {
  const devtools = await page.context().newCDPSession(page)
  const jpegs = []
  devtools.on('Page.screencastFrame', ({ data, sessionId }) => {
    jpegs.push(Buffer.from(data, 'base64'))
    // The last frames arrive after the session has gone.
    devtools.send('Page.screencastFrameAck', { sessionId }).catch(() => {})
  })
  await devtools.send('Page.startScreencast', { format: 'jpeg', maxWidth: 180 })
  await act()
  await devtools.detach()

  const [width, height] = [90, 195]
  const decoding = ['-v', 'error', '-f', 'mjpeg', '-i', '-', '-s', `${width}x${height}`, '-fps_mode', 'passthrough', '-f', 'rawvideo', '-pix_fmt', 'rgb24', '-']
  const pixels = execFileSync('ffmpeg', decoding, { input: Buffer.concat(jpegs), maxBuffer: 2 ** 30 })
  const size = width * height * 3
  return Array.from({ length: pixels.length / size }, (_, index) => ({ width, height, rgb: pixels.subarray(index * size, (index + 1) * size) }))
}

module.exports = { filmScreen }
