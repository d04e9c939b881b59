// A reply's body never goes into an error: some services repeat the key in it.
import { failure } from '@core/utils'

const MESSAGES = {
  unreachable: "Can't reach caption service — check connection and try again",
  'key-rejected': 'Key rejected',
  'rate-limited': 'Rate limited, try later',
  'not-found': 'The service does not know this address or model. Check both in Keys.',
  refused: 'The service refused the request. Check the address and model in Keys.',
  redirected: 'The service has moved to another address. Enter the new one in Keys.',
  'too-large': 'The recording is too long for this service. Use fewer takes, or another service.',
  malformed: 'The writer sent something that could not be used. Try again.'
}

const FIXED_IN_KEYS = ['key-rejected', 'not-found', 'refused', 'redirected', 'key-storage']

export const serviceFailure = code => failure(code, MESSAGES[code])

/** What a screen shows of any error: its `message`, and the service to open in Keys (`fixIn`) if that would help. */
export const describeFailure = (error, service) =>
  ({ message: error.message, fixIn: FIXED_IN_KEYS.includes(error.code) ? error.service ?? service : null })

function codeFor ({ status, body, text }) {
  if (status === 401 || (status === 403 && body) || (status === 400 && /api[ _-]?key/i.test(text))) return 'key-rejected'
  if (status === 429 || (status === 413 && /rate.?limit/i.test(text))) return 'rate-limited'
  if (status === 413) return 'too-large'
  if (status === 404 || status === 405) return 'not-found'
  return status >= 400 && status < 500 && body && status !== 408 ? 'refused' : 'unreachable'
}

/** The JSON of a good reply. whisper.cpp sends its errors with a 200. */
export function bodyOf (reply) {
  if (reply.status >= 200 && reply.status < 300 && reply.body && !reply.body.error) return reply.body
  throw serviceFailure(codeFor(reply))
}

/** The first of `fields` that a "bad request" names. */
export function refusedField ({ status, body, text }, fields) {
  if (status !== 400 && status !== 422) return undefined
  return fields.find(field => body?.error?.param === field) ?? fields.find(field => text.includes(field))
}
