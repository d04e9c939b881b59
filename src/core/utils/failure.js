/** An error that the app expects: `code` is for the program, and `message` is fit to show. */
export const failure = (code, message, extra) => Object.assign(new Error(message), { code }, extra)
