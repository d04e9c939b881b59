import { failure } from '@core/utils/failure'

/** Raise this with any change that an older release would misread, and add a migration to `decode`. */
const FORMAT_VERSION = 1

export const encode = data => JSON.stringify({ formatVersion: FORMAT_VERSION, data })

export const damaged = cause => failure('damaged', 'Its saved data is damaged.', { cause })

/** Throws 'damaged' or 'newer'. */
export function decode (text) {
  let stored
  try {
    stored = JSON.parse(text)
  } catch (error) {
    throw damaged(error)
  }
  if (stored?.formatVersion > FORMAT_VERSION) throw failure('newer', 'It was saved by a newer version of the app. Update the app to open it.')
  if (stored?.formatVersion !== FORMAT_VERSION || stored.data === undefined) throw damaged()
  return stored.data
}
