// Finds what a source file uses that a phone does not have. Jest runs on Node, which has all of it, and so never notices.
const { parseSync, traverse } = require('@babel/core')

const words = text => new Set(text.trim().split(/\s+/))

// Hermes's own, then what React Native adds. `window` and `self` exist there too, but only a browser habit reaches for them.
const GLOBALS = words(`
  undefined NaN Infinity globalThis arguments Object Function Array String Number Boolean Symbol BigInt Math JSON Date RegExp
  Map Set WeakMap WeakSet WeakRef Promise Proxy Reflect Intl Error TypeError RangeError SyntaxError AggregateError
  ArrayBuffer DataView Int8Array Uint8Array Uint8ClampedArray Int16Array Uint16Array Int32Array Uint32Array Float32Array Float64Array
  isFinite isNaN parseFloat parseInt encodeURI decodeURI encodeURIComponent decodeURIComponent atob btoa TextEncoder

  __DEV__ require module console performance setTimeout clearTimeout setInterval clearInterval queueMicrotask
  requestAnimationFrame cancelAnimationFrame AbortController FormData XMLHttpRequest fetch Blob URL
`)

// The first two lines are newer than Hermes; the last is missing from React Native's AbortSignal.
const MISSING_METHODS = words(`
  toSorted toSpliced toReversed isWellFormed toWellFormed toBase64 fromBase64 isSubsetOf isSupersetOf symmetricDifference
  Object.groupBy Map.groupBy Array.fromAsync Promise.withResolvers Promise.try RegExp.escape Intl.Segmenter Intl.RelativeTimeFormat Intl.PluralRules Intl.ListFormat
  throwIfAborted signal.reason
`)

// Hermes has no iterator helpers, so what these give must be spread into an array first.
const ITERATORS = words('keys values entries matchAll')
const HELPERS = words('map filter find some every reduce forEach flatMap take drop toArray')

const nameOf = node => node?.name ?? node?.property?.name

const givesIterator = ({ type, callee }) =>
  type === 'CallExpression' && ITERATORS.has(callee.property?.name) && callee.object.name !== 'Object'

/** Each such use in `code`, as `{ name, line }`. */
function findMissing (code) {
  const found = []
  const note = (name, { loc }) => found.push({ name, line: loc.start.line })

  traverse(parseSync(code, { configFile: false, sourceType: 'module', parserOpts: { plugins: ['jsx'] } }), {
    ReferencedIdentifier ({ node, scope }) {
      if (!scope.getBinding(node.name) && !GLOBALS.has(node.name)) note(node.name, node)
    },
    'MemberExpression|OptionalMemberExpression' ({ node }) {
      if (node.computed) return
      const { object, property: { name } } = node
      const qualified = `${nameOf(object)}.${name}`
      if (MISSING_METHODS.has(name) || MISSING_METHODS.has(qualified)) note(qualified, node)
      if (object.name === 'globalThis' && !GLOBALS.has(name)) note(qualified, node)
      if (HELPERS.has(name) && givesIterator(object)) note(`${object.callee.property.name}().${name}`, node)
    }
  })
  return found
}

module.exports = { findMissing }
