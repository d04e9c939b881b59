const { findProgram } = require('./programs')

const findChromium = () => process.env.CHROMIUM ?? findProgram('chromium', 'chromium-browser', 'google-chrome')

/** Playwright's launch options: the installed Chromium, kept off the network, with its fake cameras 0 and 2. */
const launchOptions = (...args) => ({
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    '--autoplay-policy=no-user-gesture-required',
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream=device-count=3,fps=30',
    ...args
  ]
})

module.exports = { findChromium, launchOptions }
