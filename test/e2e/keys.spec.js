const { expect, test } = require('../support/captions')

/** Runs in the page: all that the origin keeps in IndexedDB and web storage, as text, and whether any stored CryptoKey can be read out. */
async function readStorage () {
  const done = request => new Promise(resolve => { request.onsuccess = () => resolve(request.result) })
  const rows = [{ ...localStorage }, { ...sessionStorage }]
  for (const { name } of await indexedDB.databases()) {
    const database = await done(indexedDB.open(name))
    for (const store of database.objectStoreNames) rows.push(...await done(database.transaction(store).objectStore(store).getAll()))
    database.close()
  }
  const locks = []
  const text = JSON.stringify(rows, (name, value) => {
    if (value instanceof CryptoKey) locks.push(value.extractable)
    return value instanceof ArrayBuffer ? new TextDecoder().decode(value) : value
  })
  return { text, locks }
}

test('a pasted key is tested, masked, kept encrypted across a restart, and deleted', async ({ app, page, ai }) => {
  const logged = []
  page.on('console', message => logged.push(message.text()))
  const field = name => page.getByLabel(`Speech ${name}`, { exact: true })
  await app.open()
  await app.button('Settings and keys').click()

  await field('address').fill('http://example.com/v1')
  await app.button('Test speech key').click()
  await expect(page.getByRole('alert')).toHaveText([/must start with https/, 'Paste your key'])
  await app.button('Go back').click()
  await expect(page.getByRole('heading', { name: 'Leave without saving?' })).toBeVisible()
  await app.button('Cancel').click()

  await field('address').fill(` ${ai.address}/audio/transcriptions/ `)
  await field('key').fill(` ${ai.key} `)
  await app.button('Test speech key').click()
  await expect(page.getByText('Key works')).toBeVisible()
  await expect(field('model')).toHaveValue('whisper-large-v3')
  await expect(field('key')).toHaveValue('')

  await app.open()
  await app.button('Settings and keys').click()
  await expect(page.getByText(`••••••••${ai.key.slice(-4)}`)).toBeVisible()
  const stored = await page.evaluate(readStorage)
  expect(stored.locks).toEqual([false])
  expect([stored.text, await page.content(), ...logged].join()).not.toContain(ai.key.slice(0, -4))

  await page.getByRole('button', { name: 'Timing service' }).click()
  await expect(page.getByLabel('Timing address')).toHaveValue(ai.address)
  await page.getByRole('button', { name: 'Speech service' }).click()
  await app.button('Delete speech key').click()
  await app.button('Delete').click()
  await expect(page.getByText('Key deleted')).toBeVisible()
  expect((await page.evaluate(readStorage)).locks).toEqual([])
})
