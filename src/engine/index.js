// The bundle's public names, which reach its host as the global `ReelEngine`.
export { createEngine } from './engine'
export { servePainter } from './export/painter-worker'
export { serveWebView } from './webview'
