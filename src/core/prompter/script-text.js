import { LIMITS } from '@core/projects'

const LINE_END = /\r\n|[\r\v\f\u0085\u2028\u2029]/g

/** Typed or pasted text as it is stored, and `excess`: how many characters did not fit. */
export function fitScript (typed) {
  const whole = typed.replace(LINE_END, '\n').normalize('NFC')
  const text = whole.slice(0, LIMITS.scriptLength).replace(/[\ud800-\udbff]$/, '')
  return { text, excess: whole.length - text.length }
}
