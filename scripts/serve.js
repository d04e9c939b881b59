#!/usr/bin/env node
const { serve } = require('./lib/server')

const port = process.env.PORT || '8080'

serve(Number(port)).then(
  ({ url }) => console.log(`Reels Recorder is at ${url}`),
  error => {
    console.error(`Could not serve on port ${port} (${error.code}). Set PORT to a free port.`)
    process.exitCode = 1
  }
)
