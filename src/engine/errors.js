/** An error that the app expects: `code` is for the program, and `message` is fit to show. */
export const engineError = (code, message) => Object.assign(new Error(message), { code })

export const isExpected = error => typeof error?.code === 'string'

/** For `catch`: lets an expected error through, and puts this one in the place of any other. */
export const explainAs = (code, message) => cause => {
  throw isExpected(cause) ? cause : Object.assign(engineError(code, message), { cause })
}

/** Marks a promise that is awaited later, or never if something else fails first, so that its failure is not reported twice. */
export function held (promise) {
  promise.catch(() => {})
  return promise
}
