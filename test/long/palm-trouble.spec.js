const { expect, test } = require('../support/app')
const { startReel } = require('../support/camera-screen')

test('without its models, palm control says so and the button still records', async ({ app, page, context }) => {
  await context.route('**/models/palm_*', route => route.fulfill({ status: 404 }))
  const { screen } = await startReel(app, { settings: { palmEnabled: true } })

  await expect(page.getByText('Palm control is not working. Use the Record button.').first()).toBeVisible()
  await screen.recordTake(300)

  await context.unroute('**/models/palm_*')
  await expect(page.getByText('Raise a palm to start')).toBeVisible()
})
