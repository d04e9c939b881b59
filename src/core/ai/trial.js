import { files } from '@core/files'

import { postAudio, postChat } from './endpoints'
import { silentWav } from './silent-wav'

/** Makes the smallest real call. Listing the models proves nothing: some services list them for any key. */
export async function tryAccount (account, service, options) {
  if (service === 'writer') return postChat(account, [{ role: 'user', content: 'Answer with the json object {"ok": true}.' }], options)

  const path = `${service}-trial.wav`
  await files.writeBytes(path, silentWav())
  return postAudio(account, path, 'en', options).finally(() => files.remove(path))
}
