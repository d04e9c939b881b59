import { existsSync } from 'node:fs'
import { Linking, Platform } from 'react-native'

import { exportActions, getExport } from '@core/exports'
import { exportService } from '@core/exports/service'
import { files } from '@core/files'
import { getLaunchPhase } from '@core/lifecycle'
import { createAppStore } from '@core/store'

import { until } from '../support/editing'
import { photos } from '../support/phone/camera-roll'
import { disk } from '../support/phone/disk'
import { permissions } from '../support/phone/permissions'
import { isIos } from '../support/phone/platform'
import { sharing } from '../support/phone/share'

const bytes = Buffer.from('the finished reel')
const reel = { path: 'exports/reel-1.mp4', title: 'Tips & "tricks" 🎬' }

let store

const onAndroid = level => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(level)

/** Resolves with what the screen would then say. */
async function send (target) {
  store.dispatch(exportActions.send(target))
  await until(() => !getExport(store.getState()).sendingTo)
  return getExport(store.getState()).outcome
}

beforeEach(async () => {
  [photos, sharing, permissions].forEach(fake => fake.reset())
  disk.erase()
  onAndroid(34)
  Linking.canOpenURL.mockImplementation(async url => url.startsWith('instagram:') && sharing.hasInstagram)
  store = createAppStore()
  await until(() => getLaunchPhase(store.getState()) === 'started')
  await files.writeBytes(reel.path, bytes)
  store.dispatch(exportActions.finished(reel))
})

afterEach(() => store.close())

test('Save to Photos puts the file in the library', async () => {
  expect(await send('photos')).toEqual({ text: 'Saved to Photos.' })
  expect(photos.videos.map(video => video.bytes)).toEqual([bytes])
  expect(permissions.requests).toEqual([])
})

test('when Photos is denied, the share sheet is offered and works', async () => {
  onAndroid(28)
  permissions.refused.add('photos')
  expect(await send('photos')).toEqual({ text: expect.stringContaining('may not add to Photos'), offersSheet: true })
  await send('youtube')
  expect([photos.videos, sharing.shared]).toEqual([[], [{ to: 'sheet', bytes }]])
})

test('with the least access that allows adding, the reel is saved and still reaches Instagram', async () => {
  onAndroid(28)
  photos.isAddOnly = true
  expect(await send('photos')).toEqual({ text: 'Saved to Photos.' })
  await send('instagram')
  expect(photos.videos).toHaveLength(1)
  expect(sharing.shared).toEqual([{ to: isIos() ? 'sheet' : 'instagram', bytes }])
})

test('a save that fails says so', async () => {
  photos.isFull = true
  expect((await send('photos')).text).toMatch(/could not be saved/)
  expect(getExport(store.getState()).isSaved).toBe(false)
})

test('Instagram gets the video from Photos on iOS, and the file on Android', async () => {
  await send('instagram')
  expect(sharing.shared).toEqual([isIos() ? { to: 'instagram', assetId: photos.videos[0].uri } : { to: 'instagram', bytes }])
  expect(photos.videos).toHaveLength(isIos() ? 1 : 0)
})

test('without Instagram it says so, and offers the share sheet', async () => {
  sharing.hasInstagram = false
  expect(await send('instagram')).toEqual({ text: expect.stringContaining('Instagram is not installed'), offersSheet: true })
})

test('YouTube saves the reel once, then opens the share sheet', async () => {
  await send('youtube')
  await send('youtube')
  expect(photos.videos).toHaveLength(1)
  expect(sharing.shared).toEqual([{ to: 'sheet', bytes }, { to: 'sheet', bytes }])
})

test('closing the share sheet is no failure, and no copy outlives the export', async () => {
  sharing.dismisses = true
  expect(await send('sheet')).toBeNull()
  await exportService.removeCopies()
  expect(existsSync(`${disk.caches}/shared-reels`)).toBe(false)
})
