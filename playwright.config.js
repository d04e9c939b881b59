const { launchOptions } = require('./scripts/lib/chromium')

module.exports = {
  // Takes are recorded in real time, so each browser needs the machine to itself.
  workers: 1,
  timeout: 180000,
  expect: { timeout: 30000 },
  reporter: 'list',
  use: { viewport: { width: 390, height: 844 }, actionTimeout: 30000, launchOptions: launchOptions() },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'long', testDir: 'test/long', timeout: 1200000 }
  ]
}
