const { expect, test } = require('../support/app')
const { NO_SHARED_DATA, hasSharedData, sharedData } = require('../support/shared-data')
const { openViewfinder } = require('../support/viewfinder')

const SHOTS = [
  { mode: 'Selfie', palmLens: 'front', cue: '[selfie]', text: 'Come and see.' },
  { mode: 'Back', palmLens: 'back', cue: '[ BACK ]', text: 'This is the street where I grew up, and the shop on its corner is still run by the same family, who know everyone by name.' },
  { mode: 'Dual', palmLens: 'front', cue: '[Dual]', text: 'And that is me.' }
]

test('a three-shot script is recorded in Selfie, Back and Dual with only a palm', async ({ app, page }) => {
  test.skip(!hasSharedData, NO_SHARED_DATA)
  const scenes = { front: sharedData('faces/intel_male.jpg'), back: sharedData('video/scene_cars.mp4') }
  const script = SHOTS.map(({ cue, text }) => `${cue}\r\n${text}`).join('\r\n\r\n')
  const { cameras } = await openViewfinder(app, { script, devices: scenes, settings: { palmEnabled: true } })
  const prompter = page.getByRole('group', { name: 'Script' })

  async function raisePalm (lens, to, outcome) {
    await expect(page.getByText(`Raise a palm to ${to}`)).toBeVisible()
    await cameras.show(lens, sharedData('hands/palm/studio_palm.jpg'))
    await outcome.waitFor()
    await cameras.show(lens, scenes[lens])
  }

  for (const [index, { mode, palmLens, text }] of SHOTS.entries()) {
    await expect(app.radio(mode)).toBeChecked()
    await expect(prompter).toContainText(`Shot ${index + 1} of 3 · ${mode}`)
    await expect(prompter).toContainText(text.slice(0, 13))
    await expect(prompter).not.toContainText('[')
    await raisePalm(palmLens, 'start', app.button('Cancel countdown').or(app.button('Stop')))
    await raisePalm(palmLens, 'stop', app.button('Record'))
    await expect(page.getByRole('listitem', { name: `Take ${index + 1}, ${mode}` })).toBeVisible()
  }

  await expect(prompter).toContainText('All shots recorded')
  await expect.poll(async () => (await app.readProject()).takes.map(take => [take.mode, take.scriptText]))
    .toEqual(SHOTS.map(({ mode, text }) => [mode.toLowerCase(), text]))

  await app.button('Delete Last Take').click()
  await app.button('Delete Last Take').click()
  await expect(prompter).toContainText('Shot 2 of 3 · Back')
  await expect(app.radio('Back')).toBeChecked()
})
