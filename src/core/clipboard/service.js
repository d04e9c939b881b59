/** `copy` puts text on the system's clipboard, and rejects if that is refused. */
export const clipboardService = {
  copy: text => navigator.clipboard.writeText(text)
}
