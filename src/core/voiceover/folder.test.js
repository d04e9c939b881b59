import { readFileSync } from 'node:fs'

import { engine } from '@core/engine'
import { files } from '@core/files'
import { getNotices } from '@core/notices'
import { createAppStore } from '@core/store'
import { failure } from '@core/utils'

import { makeProject, openProject, until } from '../../../test/support/editing'
import { made } from '../../../test/support/media'
import { rows } from '../../../test/support/phone/async-storage'
import { getVoiceovers } from '.'
import { stemOf, writeNote } from './folder'

const STEM = stemOf('reel', 'voice')
const WHOLE = readFileSync(made('wav', '-f', 'lavfi', '-i', 'sine=440:r=16000', '-t', 1))

let store
const stored = async () => (await files.list('projects/reel/voiceovers')).sort()

async function reopen (decodeSound) {
  engine.attach({ call: decodeSound })
  store = createAppStore()
  const reel = openProject(makeProject({ a: 5000 }), store)
  await until(() => reel.select(getNotices).length > 0)
  return { voiceovers: reel.select(getVoiceovers), notice: reel.select(getNotices)[0].text }
}

beforeEach(async () => {
  rows.clear()
  const cutOff = Buffer.from(WHOLE)
  for (const at of [4, cutOff.indexOf('data') + 4]) cutOff.writeUInt32LE(0, at)
  await files.writeBytes(`${STEM}.wav`, cutOff)
  await writeNote(STEM, { takeId: 'a', atMs: 1200 })
})

afterEach(async () => {
  store.close()
  await files.remove('projects')
})

test('a voiceover whose WAV file was never closed is mended and put where it started', async () => {
  const { voiceovers } = await reopen(async () => ({ durationMs: 1000 }))
  expect(voiceovers).toMatchObject([{ startMs: 1200, durationMs: 1000 }])
  expect(WHOLE.equals(await files.readBytes(`${STEM}.wav`, 0, WHOLE.length))).toBe(true)
  expect(await stored()).toEqual(['voice.wav'])
})

test('one that does not play is reported and removed', async () => {
  expect(await reopen(() => Promise.reject(failure('undecodable', 'Damaged.')))).toEqual({ voiceovers: [], notice: expect.stringMatching(/does not play/) })
  await until(async () => (await stored()).length === 0)
})

test('one that the engine fails on is kept for the next opening', async () => {
  expect((await reopen(() => Promise.reject(failure('timeout', 'It stopped.')))).notice).toMatch(/could not be checked/)
  expect(await stored()).toEqual(['voice.json', 'voice.wav'])
})
