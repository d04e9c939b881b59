const { expect, test } = require('../support/app')
const { driveEditor } = require('../support/editor')
const { makeVideo, probe } = require('../support/media')
const { seedProject } = require('../support/seed')

// Noise fills the bitrate, so the file grows on disk well before the export ends.
const noisy = seconds => makeVideo({ picture: 'testsrc2,noise=alls=40:allf=t', seconds })

async function openExport (app, front) {
  const project = await seedProject(app, { takes: [{ front }] })
  await app.openReel('Test reel')
  const editor = driveEditor(app)
  await editor.press('Export')
  return { ...editor, project }
}

async function startWriting (app) {
  const editor = await openExport(app, noisy(20))
  await editor.press('Start export')
  await expect.poll(() => app.list('exports'), { timeout: 120000 }).toHaveLength(1)
  await expect(app.page.getByRole('progressbar', { name: 'Exporting' })).not.toHaveAttribute('aria-valuenow', '0')
  return editor
}

/** Leaves this much room in the browser's storage. */
async function limitStorage ({ page, url }, freeBytes) {
  const session = await page.context().newCDPSession(page)
  const { origin } = new URL(url)
  const { usage } = await session.send('Storage.getUsageAndQuota', { origin })
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: usage + freeBytes })
  return () => session.send('Storage.overrideQuotaForOrigin', { origin })
}

const reportFreeBytes = (page, quota) => page.evaluate(quota => { navigator.storage.estimate = async () => ({ quota, usage: 0 }) }, quota)

test('Cancel leaves no file, and the choices come back', async ({ app }) => {
  const editor = await startWriting(app)
  await editor.press('Cancel')
  await expect(app.button('Start export')).toBeVisible()
  await expect.poll(() => app.list('exports')).toEqual([])
  expect((await app.readProject()).status).toBe('editing')
})

test('leaving the screen cancels the export, and says so', async ({ app, page }) => {
  const editor = await startWriting(app)
  await editor.press('Go back')
  await expect(page.getByText('The export was cancelled.')).toBeVisible()
  await expect.poll(() => app.list('exports')).toEqual([])
})

test('killed during an export, the reel opens and the half-written file is cleared', async ({ app }) => {
  const editor = await startWriting(app)
  await app.quit()
  expect(await app.list('exports')).toHaveLength(1)

  await app.openReel('Test reel')
  await expect(editor.clip(1)).toHaveAccessibleName('Clip 1, 20.0 s')
  await expect.poll(() => app.list('exports')).toEqual([])
})

test('too little space refuses the export with both figures', async ({ app, page }) => {
  const editor = await openExport(app, noisy(2))
  await app.radio('4K').click()
  await expect(page.getByText('about 11 MB')).toBeVisible()
  await reportFreeBytes(page, 5e6)
  await editor.press('Start export')
  await expect(page.getByRole('alert')).toContainText('It needs about 14 MB, and only 5.0 MB is free.')
  expect(await app.list('exports')).toEqual([])
})

test('a disk that fills during the export leaves nothing behind, and it works once there is room', async ({ app, page }) => {
  const editor = await openExport(app, noisy(2))
  // As when another app takes the room after it has been checked.
  await reportFreeBytes(page, 1e9)
  const makeRoom = await limitStorage(app, 500e3)
  await editor.press('Start export')
  await expect(page.getByRole('alert')).toContainText(/The reel was not exported.*(full|space)/, { timeout: 120000 })
  expect(await app.list('exports')).toEqual([])

  await makeRoom()
  expect(probe((await editor.exportAndSave()).file).video.width).toBe(1080)
})

test('the share buttons hand the file to the share sheet, or say that there is none', async ({ app, page }) => {
  const editor = await openExport(app, makeVideo({ seconds: 0.5 }))
  await editor.press('Start export')
  await page.evaluate(() => { navigator.canShare = undefined })
  const [download] = await Promise.all([page.waitForEvent('download'), editor.press('Share to YouTube')])
  await expect(page.getByText(/Saved to your downloads. This browser has no share sheet/)).toBeVisible()

  await page.evaluate(() => {
    window.shared = []
    navigator.canShare = ({ files }) => files.every(file => file instanceof File)
    navigator.share = async ({ files: [{ name, type }] }) => {
      window.shared.push({ name, type })
      throw new DOMException('Share canceled', 'AbortError')
    }
  })
  await editor.press('More ways to share')
  await expect.poll(() => page.evaluate(() => window.shared)).toEqual([{ name: download.suggestedFilename(), type: 'video/mp4' }])
  await expect(page.getByText(/no share sheet|could not/)).toBeHidden()
})
