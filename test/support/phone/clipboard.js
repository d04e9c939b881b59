const clipboard = { text: '' }

const library = {
  __esModule: true,
  default: { setString (text) { clipboard.text = text } }
}

module.exports = { clipboard, library }
