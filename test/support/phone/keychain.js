// react-native-keychain's generic passwords, with each item's options kept for tests to read.
const keychain = {
  /** By service: `{ username, password, accessible }`. */
  items: new Map(),
  /** While set, every call fails as it does when the phone's secure storage cannot be reached. */
  isLocked: false
}

const guarded = action => async (...args) => {
  if (keychain.isLocked) throw Object.assign(new Error('User interaction is not allowed.'), { code: 'E_AUTH_INTERACTION_NOT_ALLOWED' })
  return action(...args)
}

const library = {
  ACCESSIBLE: jest.requireActual('../../../node_modules/react-native-keychain/src/enums').ACCESSIBLE,

  setGenericPassword: guarded((username, password, { service, accessible } = {}) => {
    if (!username || !password) throw Object.assign(new Error('You passed empty or null username/password'), { code: 'E_INVALID_PARAMETERS' })
    keychain.items.set(service, { username, password, accessible })
    return { service, storage: 'keychain' }
  }),
  getGenericPassword: guarded(({ service } = {}) => {
    const item = keychain.items.get(service)
    return item ? { service, username: item.username, password: item.password, storage: 'keychain' } : false
  }),
  resetGenericPassword: guarded(({ service } = {}) => {
    keychain.items.delete(service)
    return true
  })
}

module.exports = { keychain, library }
