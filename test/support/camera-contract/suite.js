// What docs/device-services.md promises of `cameraService`. The browser's service and both phones' run this same suite.
const MODES = { selfie: ['front'], back: ['back'], dual: ['front', 'back'] }

// Each of the six directions once.
const TOUR = ['selfie', 'back', 'dual', 'selfie', 'dual', 'back', 'selfie']

/**
 * `promise(name, check)` declares a test, and calls `check(host)` after `describe`. A host has:
 * `ask(name, ...args)` for the calls in kit.js, `wait(ms)`, `until(isTrue)`, `lensesOn()` (front first), `zoomOf(lens)`,
 * `setOpenMs(ms)`, `holdBusy(lens)`, `takeAway(lens)` and `inspect(path)`, which gives `{ lens, durationMs, hasSound }`.
 */
function declareCameraContract (promise, expect) {
  async function take (host, lenses, forMs = 900) {
    const { id, paths } = await host.ask('record', lenses)
    await host.wait(forMs)
    await host.ask('stop', id)
    return { id, paths, ...await host.ask('finished', id) }
  }

  promise('leaves exactly the lenses asked for running, in every direction, and reports none of it as a loss', async host => {
    const hardware = await host.ask('describe')
    let before = []
    for (const mode of TOUR) {
      const lenses = MODES[mode]
      const quality = hardware[mode].at(-1)
      const session = await host.ask('open', { lenses, quality })

      expect(await host.lensesOn()).toEqual(lenses)
      expect(session.quality).toEqual(quality)
      expect(before.filter(lens => lenses.includes(lens))).toEqual(expect.arrayContaining(session.kept))
      expect(Object.keys(session.abilities)).toEqual(lenses)
      for (const { minZoom, maxZoom } of Object.values(session.abilities)) expect(minZoom <= 1 && maxZoom > 1).toBe(true)
      before = lenses
    }
    await host.ask('close')
    await host.ask('close')

    expect(await host.lensesOn()).toEqual([])
    expect(await host.ask('losses')).toEqual([])
  })

  promise('records one file for each lens, with the sound on the first', async host => {
    for (const lenses of [MODES.dual, MODES.back]) {
      await host.ask('open', { lenses })
      const { paths, offsetMs, code } = await take(host, lenses)

      expect(code).toBe(null)
      expect(Math.abs(offsetMs)).toBeLessThanOrEqual(lenses.length > 1 ? 500 : 0)
      for (const lens of lenses) {
        const file = await host.inspect(paths[lens])
        expect(file.lens).toBe(lens)
        expect(file.durationMs).toBeGreaterThan(500)
      }
      expect((await host.inspect(paths[lenses[0]])).hasSound).toBe(true)
    }
  })

  promise('ends a take at its limit with no error, and a late stop leaves the next take alone', async host => {
    await host.ask('open', { lenses: MODES.selfie })
    const first = await host.ask('record', MODES.selfie, 700)
    expect(await host.ask('finished', first.id)).toEqual({ offsetMs: 0, code: null })

    const second = await host.ask('record', MODES.selfie)
    await host.ask('stop', first.id)
    await host.wait(1200)
    await host.ask('stop', second.id)

    expect(await host.ask('finished', second.id)).toEqual({ offsetMs: 0, code: null })
    expect((await host.inspect(second.paths.front)).durationMs).toBeGreaterThan(800)
  })

  promise('reports a camera that is lost, ends its take and keeps the footage', async host => {
    await host.ask('open', { lenses: MODES.selfie })
    const { id, paths } = await host.ask('record', MODES.selfie)
    await host.wait(1000)
    await host.takeAway('front')
    await host.until(async () => (await host.ask('losses')).length > 0)
    await host.ask('stop', id)
    await host.ask('finished', id)

    expect(await host.ask('losses')).toHaveLength(1)
    expect((await host.inspect(paths.front)).durationMs).toBeGreaterThan(500)
  })

  promise('refuses a camera that another app holds, and then opens the other', async host => {
    await host.holdBusy('back')

    expect(await host.ask('open', { lenses: MODES.dual })).toEqual({ code: 'in-use' })
    expect(await host.ask('open', { lenses: MODES.selfie })).toHaveProperty('quality')
    expect(await host.lensesOn()).toEqual(['front'])
    expect(await host.ask('losses')).toEqual([])
  })

  promise('lets go of a camera that opens after core has stopped waiting', async host => {
    await host.setOpenMs(400)
    await host.ask('abandon', { lenses: MODES.back }, 100)
    await host.ask('open', { lenses: MODES.selfie })
    await host.wait(500)

    expect(await host.lensesOn()).toEqual(['front'])
  })

  promise('zooms only the lens named, and ignores a lens that is off', async host => {
    await host.ask('open', { lenses: MODES.dual })
    await host.ask('adjust', 'back', { zoom: 2.5, exposure: 0 })
    expect([await host.zoomOf('front'), await host.zoomOf('back')]).toEqual([1, 2.5])

    await host.ask('open', { lenses: MODES.back })
    await host.ask('adjust', 'front', { zoom: 3, exposure: 0 })
    expect(await host.zoomOf('front')).toBe(1)
  })
}

module.exports = { declareCameraContract }
