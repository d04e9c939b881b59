/** An error that the app expects: `code` is for the program, and `message` is fit to show. */
export const engineError = (code, message) => Object.assign(new Error(message), { code })

/** For `catch`: lets an expected error through, and puts this one in the place of any other. */
export const explainAs = (code, message) => cause => {
  throw typeof cause?.code === 'string' ? cause : Object.assign(engineError(code, message), { cause })
}
