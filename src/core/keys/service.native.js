// The contract is in service.js.
import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain'

const itemFor = name => ({ service: `reels-recorder.${name}` })

export const keyService = {
  async read (name) {
    const item = await getGenericPassword(itemFor(name))
    return item ? JSON.parse(item.password) : null
  },

  async write (name, account) {
    // "This device only" keeps the item out of backups and iCloud.
    const options = { ...itemFor(name), accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY }
    if (!await setGenericPassword(name, JSON.stringify(account), options)) throw new Error('The keychain refused the item')
  },

  remove: name => resetGenericPassword(itemFor(name))
}
