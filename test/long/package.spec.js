const { execFileSync, spawn } = require('node:child_process')
const { once } = require('node:events')
const { mkdtempSync, rmSync } = require('node:fs')
const os = require('node:os')
const path = require('node:path')

const { root } = require('../../scripts/lib/programs')
const { driveApp, expect, test } = require('../support/app')
const { fakeCameras } = require('../support/cameras')
const { walkOnSamples } = require('../support/sample-walk')

const npm = (cwd, ...args) => execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'pipe'] })

const SOURCES = {
  'npm pack': folder => path.join(folder, npm(root, 'pack', '--pack-destination', folder).trim().split('\n').pop()),
  'a git URL': () => `git+file://${root}`
}

for (const [name, locate] of Object.entries(SOURCES)) {
  test(`installed from ${name}, the one command serves the app and the core job works`, async ({ page }) => {
    const folder = mkdtempSync(path.join(os.tmpdir(), 'reels-package-'))
    let server
    try {
      npm(folder, 'init', '--yes')
      npm(folder, 'install', '--no-audit', '--no-fund', locate(folder))
      server = spawn(path.join(folder, 'node_modules/.bin/reels-recorder'), { cwd: folder, env: { ...process.env, PORT: '0' } })
      const [url] = /http:\S+/.exec((await once(server.stdout, 'data'))[0])
      expect(url).not.toContain(':8080')

      const app = driveApp(page, url)
      await fakeCameras(app, { front: null, back: null })
      await walkOnSamples(app)
    } finally {
      server?.kill()
      rmSync(folder, { recursive: true })
    }
  })
}
