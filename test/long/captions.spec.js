const { raw } = require('../support/ai-server')
const { OFFLINE, captionRows, expect, openCaptions, test } = require('../support/captions')
const { evenLine } = require('../support/seed')

test('a service that sends a byte now and then, and never finishes, is given up on', async ({ app, page, ai }) => {
  ai.transcribe = () => raw(response => {
    const drip = setInterval(() => response.write(' '), 1000)
    response.on('close', () => clearInterval(drip))
  })
  await openCaptions(app, { ai, lines: [evenLine('still here', 500, 1900)] })
  await app.button('Generate').click()
  await expect(page.getByText('Transcribing')).toBeVisible()
  await expect(page.getByRole('alert')).toHaveText(OFFLINE, { timeout: 90000 })
  await expect(captionRows(page)).toHaveText([/still here/])
})

test('the list of a long reel follows the voice to a line far down', async ({ app, page }) => {
  await openCaptions(app, { lines: Array.from({ length: 60 }, (_, at) => evenLine(`line ${at}`, at * 150, at * 150 + 150)) })
  await app.button('Play').click()
  await expect(captionRows(page).filter({ hasText: 'line 58' })).toBeInViewport()
})
