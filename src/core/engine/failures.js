import { failure } from '@core/utils/failure'

const MESSAGES = {
  'engine-died': 'The video engine stopped, perhaps for lack of memory. Close other apps and try again.',
  'engine-missing': 'The video engine could not be loaded. Close the app and open it again.',
  'engine-too-old': 'Editing needs iOS 16.4, Android System WebView 100 or a current browser. Update and try again.',
  stalled: 'The video engine stopped making progress. Try again.'
}

export const engineFailure = code => failure(code, MESSAGES[code])
