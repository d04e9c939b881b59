const { test: base } = require('../support/engine')
const { describeEngine } = require('../support/engine-suite')
const { hasWebKit, NO_WEBKIT, openWebKit } = require('../support/webkit')

const test = base.extend({
  open: async ({ storage }, use) => {
    const opened = []
    await use(async options => opened[opened.push(await openWebKit(storage, options)) - 1])
    for (const webView of opened) webView.close()
  }
})

test.skip(!hasWebKit, NO_WEBKIT)
describeEngine(test)
