// Works the Editor and Export screens as a finger would.
const { expect } = require('@playwright/test')

// As the timeline is drawn before any pinch.
const POINTS_PER_SECOND = 60

function driveEditor (app) {
  const { page } = app
  const slider = name => page.getByRole('slider', { name, exact: true })
  const clip = number => page.getByRole('button', { name: `Clip ${number},` })
  const press = async (...names) => {
    for (const name of names) await app.button(name).click()
  }

  async function middleOf (locator) {
    await locator.scrollIntoViewIfNeeded()
    const { x, y, width, height } = await locator.boundingBox()
    return { x: x + width / 2, y: y + height / 2 }
  }

  /** `whileHeld` runs before the pointer moves. It rests before it lifts, so that nothing glides on. */
  async function drag (locator, dx, dy = 0, whileHeld) {
    const { x, y } = await middleOf(locator)
    await page.mouse.move(x, y)
    await page.mouse.down()
    await whileHeld?.()
    await page.mouse.move(x + dx, y + dy, { steps: 12 })
    await page.waitForTimeout(150)
    await page.mouse.up()
  }

  /** Taps a slider at a share of its length. */
  async function slideTo (name, share) {
    const { width, height } = await slider(name).boundingBox()
    await slider(name).click({ position: { x: 11 + share * (width - 22), y: height / 2 } })
  }

  /** Moves the playhead by half seconds. */
  async function step (count) {
    for (let done = 0; done < Math.abs(count); done++) await slider('Playhead').press(count > 0 ? 'ArrowRight' : 'ArrowLeft')
  }

  /** From the Export screen's choices to the download. */
  async function exportAndSave () {
    await press('Start export')
    await expect(app.button('Save to Photos')).toBeVisible({ timeout: 150000 })
    const [download] = await Promise.all([page.waitForEvent('download'), press('Save to Photos')])
    return { file: await download.path(), name: download.suggestedFilename() }
  }

  return {
    clip,
    drag,
    exportAndSave,
    press,
    slider,
    slideTo,
    step,
    playheadMs: async () => Number(await slider('Playhead').getAttribute('aria-valuenow')),
    trim: (edge, seconds) => drag(slider(edge), seconds * POINTS_PER_SECOND),
    scrub: seconds => drag(slider('Playhead'), -seconds * POINTS_PER_SECOND),
    /** Each saved clip as `[take's number, inMs, outMs, speed, volumePct]`. Poll it. */
    async savedClips () {
      const { takes, clips } = await app.readProject()
      return clips.map(({ takeId, inMs, outMs, speed, volumePct }) => [takes.findIndex(({ id }) => id === takeId) + 1, inMs, outMs, speed, volumePct])
    }
  }
}

module.exports = { driveEditor }
