// Playwright's `test`, with an `app` fixture that serves the build and reaches into the browser's storage.
const { expect, test: base } = require('@playwright/test')

const { serve } = require('../../scripts/lib/server')

const openFolder = `async (path, create) => {
  let folder = await navigator.storage.getDirectory()
  for (const name of path) folder = await folder.getDirectoryHandle(name, { create })
  return folder
}`

/** Runs `task(folder, name, argument)` in the page, on the folder that holds `path`. */
const inStorage = (page, path, create, task, argument = null) => page.evaluate(`(async () => {
  const parts = ${JSON.stringify(path.split('/'))}
  const name = parts.pop()
  return (${task})(await (${openFolder})(parts, ${create}), name, ${JSON.stringify(argument)})
})()`)

/** What tests and benchmarks do to the app from outside. */
function driveApp (page, url) {
  /** Leaves the app, as a kill would, for an empty page that shares its storage. */
  async function quit () {
    await page.route(`${url}blank`, route => route.fulfill({ contentType: 'text/html', body: '' }), { times: 1 })
    await page.goto(`${url}blank`)
  }
  const reachStorage = () => page.url().startsWith(url) || quit()
  const storage = async (...args) => {
    await reachStorage()
    return inStorage(page, ...args)
  }

  const app = {
    page,
    url,
    quit,
    open: () => page.goto(url),
    button: name => page.getByRole('button', { name, exact: true }),
    radio: name => page.getByRole('radio', { name, exact: true }),

    /** Opens the app, then the reel with this title, in the Editor. */
    async openReel (title) {
      await app.open()
      await page.getByRole('button', { name: title }).click()
    },

    writeFile: (path, content) => storage(path, true, async (folder, name, base64) => {
      const writable = await (await folder.getFileHandle(name, { create: true })).createWritable()
      await writable.write(Uint8Array.fromBase64(base64))
      await writable.close()
    }, Buffer.from(content).toString('base64')),

    readFile: async path => Buffer.from(await storage(path, false, async (folder, name) =>
      new Uint8Array(await (await (await folder.getFileHandle(name)).getFile()).arrayBuffer()).toBase64()), 'base64'),

    removeFile: path => storage(path, false, (folder, name) => folder.removeEntry(name, { recursive: true })),

    /** The sorted names in a folder; none if it is absent. */
    list: folder => storage(`${folder}/`, false, async found => (await Array.fromAsync(found.keys())).sort())
      .catch(error => error.message.includes('NotFoundError') ? [] : Promise.reject(error)),

    /** Stores text where async-storage keeps the app's small records. */
    async writeRecord (key, text) {
      await reachStorage()
      await page.evaluate(([key, text]) => new Promise(resolve => {
        const opening = indexedDB.open('reels', 1)
        opening.onupgradeneeded = () => opening.result.createObjectStore('entries')
        opening.onsuccess = () => {
          const writing = opening.result.transaction('entries', 'readwrite')
          writing.objectStore('entries').put(text, key)
          writing.oncomplete = () => resolve(opening.result.close())
        }
      }), [key, text])
    },

    /** The newest saved JSON of a project (by default, of the only one). Poll it: saving follows an edit closely. */
    async readProject (id) {
      const folder = `projects/${id ?? (await app.list('projects'))[0]}`
      const numbers = (await app.list(folder)).flatMap(name => /^project\.(\d+)\.json$/.exec(name)?.[1] ?? [])
      if (numbers.length === 0) return null
      // A newer save may replace the file between listing and reading.
      return app.readFile(`${folder}/project.${Math.max(...numbers)}.json`).then(text => JSON.parse(text).data, () => app.readProject(id))
    }
  }
  return app
}

const test = base.extend({
  server: [async ({ browserName }, use) => {
    const server = await serve()
    await use(server)
    server.close()
  }, { scope: 'worker' }],

  // Each test fails if the app throws, or asks for anything beyond its own origin and those passed to `app.allow`.
  app: async ({ page, context, server }, use) => {
    const allowed = new Set([new URL(server.url).origin])
    const requested = []
    const thrown = []
    context.on('request', request => requested.push(request.url()))
    page.on('pageerror', error => thrown.push(error.stack))
    page.on('console', message => message.text().includes('The above error occurred in task') && thrown.push(message.text()))

    await use({ ...driveApp(page, server.url), allow: address => allowed.add(new URL(address).origin) })

    expect(requested.filter(url => /^(http|ws)/.test(url) && !allowed.has(new URL(url).origin))).toEqual([])
    expect(thrown).toEqual([])
  }
})

module.exports = { test, expect, driveApp }
