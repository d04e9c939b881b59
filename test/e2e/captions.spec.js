const { DRAFT, chatReply, raw, startAiServer, wordsReply } = require('../support/ai-server')
const { OFFLINE, captionRows, expect, openCaptions, test } = require('../support/captions')
const { saveKey } = require('../support/keys')
const { evenWords, speech } = require('../support/sample-speech')
const { evenLine } = require('../support/seed')

const storedLines = async app => (await app.readProject()).captionLines

test('acceptance 6: without a key, Generate opens Keys with a notice, and the script is offered instead', async ({ app, page }) => {
  await openCaptions(app, { scriptText: speech.text })
  await app.button('Generate').click()
  await expect(page.getByRole('heading', { name: 'Keys' })).toBeVisible()
  await expect(page.getByRole('alert')).toHaveText('Add a speech key first')

  await app.button('Use my script').click()
  await expect(page.getByText('This shows your script, not what was heard.')).toBeVisible()
  await expect.poll(async () => (await storedLines(app)).map(({ text }) => text).join(' ')).toBe(speech.text)
})

/** Runs in the page: notes where the highlight is on each frame of the preview, until the clock shows `lastSecond`. */
const watchHighlight = (preview, lastSecond) => new Promise(resolve => {
  const copy = new OffscreenCanvas(90, 160).getContext('2d', { willReadFrequently: true })
  const seen = []
  const look = () => {
    copy.drawImage(preview.querySelector('canvas'), 0, 0, 90, 160)
    const { data } = copy.getImageData(0, 0, 90, 160)
    const columns = []
    for (let at = 0; at < data.length; at += 4) if (data[at] > 180 && data[at + 1] > 150 && data[at + 2] < 120) columns.push(at / 4 % 90)
    const second = Number(document.querySelector('[data-testid=caption-clock]').textContent.slice(2))
    if (columns.length > 0) seen.push({ second, x: columns.reduce((sum, column) => sum + column) / columns.length / 90 })
    if (second === lastSecond) resolve(seen)
    else requestAnimationFrame(look)
  }
  look()
})

test('acceptance 7: Hinglish lines are in Latin script, and their words light up in step with the preview', async ({ app, page, ai }) => {
  ai.transcribe = () => wordsReply([
    ...evenWords({ text: 'आज मैं आपको वीडियो एडिटिंग सिखाऊंगा।', start: 0.5, end: 1.9 }),
    ...evenWords({ text: 'ये सब है।', start: 4, end: 7 })
  ])
  await openCaptions(app, { ai })
  await app.radio('Hinglish').click()
  await app.button('Generate').click()
  await expect(captionRows(page)).toHaveText([/aaj main aapko video$/, /editing sikhaunga\.$/, /^0:04\.0[a-z]+ sab hai\.$/])
  expect(ai.uploads.map(({ fields }) => fields.language)).toEqual(['hi'])

  await captionRows(page).last().getByRole('button').click()
  await expect(page.getByTestId('caption-clock')).toHaveText('0:04')
  const watching = page.getByRole('img', { name: 'Reel preview' }).evaluate(watchHighlight, 7)
  await app.button('Play').click()
  const seen = await watching

  // The last line is one row with a word for each second: left, middle, right.
  const usualX = second => seen.filter(look => look.second === second).map(({ x }) => x).sort().find((x, at, all) => at === all.length >> 1)
  expect(usualX(4)).toBeLessThan(0.4)
  expect(usualX(5)).toBeCloseTo(0.49, 1)
  expect(usualX(6)).toBeGreaterThan(0.6)
})

test('acceptance 8: a line at 2.0 s is nudged to 2.1 s with its words, and can be rewritten and restyled', async ({ app, page }) => {
  await openCaptions(app, { lines: [evenLine('one two', 2000, 3000)] })
  await app.button('0:02.0 one two').click()
  await app.button('Nudge +0.1 s').click()
  await expect(app.button('0:02.1 one two')).toBeVisible()
  await expect.poll(async () => (await storedLines(app))[0].words).toEqual([{ w: 'one', startMs: 2100, endMs: 2600 }, { w: 'two', startMs: 2600, endMs: 3100 }])

  await app.button('Edit line').click()
  await page.getByLabel('Line text').fill('<i>"x"</i> 🔥')
  await app.button('Done').click()
  await expect(app.button('0:02.1 <i>"x"</i> 🔥')).toBeVisible()

  await page.getByRole('tab', { name: 'Style' }).click()
  for (const name of ['Karaoke', 'Poppins', 'Green']) await app.radio(name).click()
  await page.getByRole('slider', { name: 'Size' }).press('ArrowRight')
  await page.getByRole('slider', { name: 'Position' }).press('ArrowLeft')
  await expect.poll(async () => (await app.readProject()).captionTrack)
    .toMatchObject({ style: 'karaoke', font: 'poppins', colour: '#4DF08A', sizePt: 33, positionPct: 61 })
})

test('acceptance 11: offline, and with a service that misbehaves, the error shows and the captions remain', async ({ app, page, context, ai }) => {
  await openCaptions(app, { ai, lines: [evenLine('still here', 500, 1900)] })
  const before = await storedLines(app)
  async function expectFailure (message) {
    const asked = page.waitForRequest(request => request.url().startsWith(ai.origin))
    await app.button('Generate').click()
    await asked
    await expect(page.getByRole('alert')).toHaveText(message)
    await expect(captionRows(page)).toHaveText([/still here/])
  }

  await context.setOffline(true)
  await expectFailure(OFFLINE)
  await context.setOffline(false)

  await test.step('HTML, and half a reply', async () => {
    ai.transcribe = () => raw({ text: '<html>Join our Wi-Fi</html>' })
    await expectFailure(OFFLINE)
    ai.transcribe = () => raw(response => response.writeHead(200, { 'Content-Length': 99 }).write('{"text": "a"}', () => response.destroy()))
    await expectFailure(OFFLINE)
  })

  await test.step('another host does not get the key after a redirect', async () => {
    const other = await startAiServer()
    app.allow(other.address)
    ai.transcribe = () => raw({ status: 307, headers: { Location: `${other.address}/audio/transcriptions` } })
    await expectFailure(/moved to another address/).finally(other.close)
    expect(other.requests.map(({ method }) => method)).toContain('POST')
    expect(JSON.stringify(other.requests)).not.toContain(ai.key)
  })

  await test.step('a service that hangs can be cancelled', async () => {
    ai.transcribe = () => raw(() => {})
    await app.button('Generate').click()
    await expect(page.getByText('Transcribing')).toBeVisible()
    await app.button('Cancel').click()
  })

  ai.key = 'rotated'
  await expectFailure('Key rejected')
  await app.button('Open Keys').click()
  await expect(page.getByLabel('Speech address')).toHaveValue(ai.address)
  expect(await storedLines(app)).toEqual(before)
})

test('the writer gives hooks, a caption and hashtags to copy, and a bad reply leaves them', async ({ app, page, context, ai }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write'])
  await openCaptions(app, { lines: [evenLine('aaj kuch naya', 500, 1900)] })
  await app.button('Go back').click()
  await app.button('AI Writer').click()
  await app.button('Generate').click()
  await expect(page.getByRole('alert')).toHaveText('Add a writer key first')
  await saveKey(page, 'Writer', ai)
  await app.button('Go back').click()

  await app.button('Generate').click()
  await app.button('Copy hashtags').click()
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(DRAFT.hashtags.join(' '))
  expect(ai.chats[0].messages.at(-1).content).toBe('aaj kuch naya')
  await app.button('Add to video: hook 2').click()

  ai.chat = () => chatReply('{"hooks": ["Only one"')
  await app.button('Generate').click()
  await expect(page.getByRole('alert').filter({ hasText: 'could not be used' })).toBeVisible()
  await expect(page.getByText(DRAFT.caption)).toBeVisible()
  await expect.poll(() => app.readProject()).toMatchObject({ draft: DRAFT, overlays: [{ text: DRAFT.hooks[1] }] })
})
