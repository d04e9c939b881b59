// A phone runs one copy of an app.
export const lifecycleService = { claimStorage: async () => true }
