const { raw, wordsReply } = require('../support/ai-server')
const { OFFLINE, captionRows, expect, openCaptions, test } = require('../support/captions')
const { evenWords, speech } = require('../support/sample-speech')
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

test('on a small phone the buttons of a chosen line stay in sight, also when a note shortens the list', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 })
  await openCaptions(app, { lines: Array.from({ length: 8 }, (_, at) => evenLine(`line ${at}`, at * 1000, at * 1000 + 900)) })
  await captionRows(page).nth(3).click({ position: { x: 100, y: 8 } })
  await expect(app.button('Edit line')).toBeInViewport({ ratio: 1 })
  await app.button('Edit line').click()
  await page.getByRole('textbox', { name: 'Line text' }).fill('other words')
  await app.button('Done').click()
  await expect(app.button('Sync to voice')).toBeVisible()
  await expect(app.button('Edit line')).toBeInViewport({ ratio: 1 })
})

test('an export waits for captions that are still being made', async ({ app, page, ai }) => {
  let answer
  const reply = new Promise(resolve => { answer = resolve })
  ai.transcribe = () => reply
  await openCaptions(app, { ai })
  await app.button('Generate').click()
  await expect(page.getByText('Transcribing')).toBeVisible()
  await app.button('Go back').click()
  await app.button('Export').click()
  await expect(app.button('Start export')).toBeDisabled()
  answer(wordsReply(evenWords(speech.sentences[0])))
  await expect(app.button('Start export')).toBeEnabled()
  await expect.poll(async () => (await app.readProject()).captionLines.length).toBeGreaterThan(0)
})
