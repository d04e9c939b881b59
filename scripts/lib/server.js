const { once } = require('node:events')
const { createServer } = require('node:http')
const path = require('node:path')
const sirv = require('sirv')

/** Serves the built browser app on loopback. Port 0 takes any free one. */
async function serve (port = 0) {
  const server = createServer(sirv(path.join(__dirname, '../../dist/web'), { dev: true, etag: true }))
  await once(server.listen(port, '127.0.0.1'), 'listening')
  return {
    url: `http://127.0.0.1:${server.address().port}/`,
    close () {
      server.close()
      server.closeAllConnections()
    }
  }
}

module.exports = { serve }
