const { test } = require('../support/engine')
const { describeEngine } = require('../support/engine-suite')

describeEngine(test)
