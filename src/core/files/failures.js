import { failure } from '@core/utils/failure'

const MESSAGES = {
  missing: 'A file that this reel needs is missing.',
  'disk-full': 'The storage is full. Free some space and try again.',
  storage: 'The storage could not be used. Try again.'
}

export const fileFailure = (code, cause) => failure(code, MESSAGES[code], { cause })
