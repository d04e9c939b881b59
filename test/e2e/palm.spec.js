const { expect, test } = require('../support/app')
const { startReel } = require('../support/camera-screen')
const { NO_SHARED_DATA, hasSharedData, sharedData } = require('../support/shared-data')

test('acceptance 4: a palm runs the countdown and starts a take, and a second palm stops it', async ({ app, page }) => {
  test.skip(!hasSharedData, NO_SHARED_DATA)
  const [talking, palm] = ['hands/other/four_07fdea90.jpg', 'hands/palm/wild_palm_r1c0.jpg'].map(file => sharedData(file))
  const { cameras, screen } = await startReel(app, { front: talking, sound: null, settings: { palmEnabled: true, countdownSec: 3 } })
  await expect(page.getByText('Raise a palm to start')).toBeVisible()

  await cameras.show('front', palm)
  await page.getByRole('timer', { name: 'Recording in' }).waitFor()
  await expect(app.button('Stop')).toBeVisible()

  // The palm that started the take is still up, and must not stop it.
  await expect(page.getByText('Lower your hand')).toBeVisible()
  await page.waitForTimeout(1200)
  await cameras.show('front', talking)
  await expect(page.getByText('Raise a palm to stop')).toBeVisible()

  await cameras.show('front', palm)
  await expect(screen.takes()).toHaveCount(1)

  const { takes: [take], clips: [clip] } = await screen.savedProject(1)
  expect(take.durationMs - clip.outMs).toBeGreaterThan(800)
})
