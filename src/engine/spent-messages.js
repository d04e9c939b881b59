// Android delivers each message as a script, and V8 keeps compiled scripts, with the footage in them, long after they ran.
// A long read would fill the heap. V8 drops them when an allocation fails, so ask for one that must.
const KEPT_CHARACTERS = 24e6
const TOO_MANY_BYTES = 2 ** 35 - 2 ** 20

let kept = 0

export function countSpentMessage (text) {
  kept += text.length
  if (kept < KEPT_CHARACTERS) return
  kept = 0
  try {
    return new ArrayBuffer(TOO_MANY_BYTES)
  } catch {}
}
