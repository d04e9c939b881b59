// react-native-webview, with a page that speaks the bridge's protocol. Jest has no codecs, so the engine's work is
// stood in for here; test/e2e/engine-*.spec.js run the real engine behind the same bridge.
const { createChannel } = require('../../../src/core/reel/channel')
const { READY, WANTS_ENGINE } = require('../../../src/core/engine/page')
const { isIos } = require('./platform')

const writeStandIn = async (ask, path) => {
  await ask('write', path, Buffer.from('made by the engine').toString('base64'), 0)
  return { path, bytes: await ask('size', path) }
}

const webViews = {
  /** The mounted pages, as `{ isPlayer, heard, report(news), kill() }`. `heard` lists the app's calls as `[name, args]`. */
  pages: [],

  /** `(args, { ask, progress, signal }) => result`, where `ask('read', path, …)` reaches the app's files. A test adds its own. */
  jobs: {
    still: ({ path }, { ask }) => writeStandIn(ask, path),
    exportReel: ({ path }, { ask }) => writeStandIn(ask, path)
  }
}

function openPage (getProps) {
  const say = data => setTimeout(() => webViews.pages.includes(page) && getProps().onMessage({ nativeEvent: { data } }))
  const isPlayer = getProps().source.html.includes('<canvas>')
  const ask = (name, ...args) => channel.call(name, args)
  const handle = name => (args, context) => {
    page.heard.push([name, args])
    return isPlayer ? undefined : webViews.jobs[name](args, { ...context, ask })
  }
  const channel = createChannel(message => say(JSON.stringify(message)), new Proxy({}, { get: (target, name) => handle(name) }))
  let hasEngine = false

  const page = {
    isPlayer,
    heard: [],
    report: news => channel.call('report', news),
    postMessage (text) {
      if (typeof text !== 'string') throw new Error('A WebView carries only strings')
      if (hasEngine) return channel.receive(JSON.parse(text))
      hasEngine = true
      say(READY)
    },
    close () {
      channel.close()
      webViews.pages = webViews.pages.filter(other => other !== page)
    },
    /** The system ends the page's process. Each phone has its own event for that. */
    kill () {
      page.close()
      getProps()[isIos() ? 'onContentProcessDidTerminate' : 'onRenderProcessGone']({ nativeEvent: {} })
    }
  }
  webViews.pages.push(page)
  say(WANTS_ENGINE)
  return page
}

function WebView (props) {
  // Asked for at each render, since a test may relaunch the app with a fresh React.
  const { useEffect, useImperativeHandle, useRef } = require('react')
  const latest = useRef()
  const page = useRef()
  latest.current = props

  useImperativeHandle(props.ref, () => ({ postMessage: text => page.current.postMessage(text) }), [])
  useEffect(() => {
    page.current = openPage(() => latest.current)
    return page.current.close
  }, [])
  return null
}

module.exports = { webViews, library: { __esModule: true, default: WebView, WebView } }
