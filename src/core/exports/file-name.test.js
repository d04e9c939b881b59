import { fileNameFor } from './file-name'

test.each([
  ['', 'Reel.mp4'],
  ["Mum's chai, 2 ways & more 🎬", "Mum's chai, 2 ways & more 🎬.mp4"],
  ['आज का वीडियो', 'आज का वीडियो.mp4'],
  ['../notes/<b>"tips"</b>?', 'notes b tips b.mp4'],
  ['one\ntwo...', 'one two.mp4'],
  ['///', 'Reel.mp4'],
  ['🎬'.repeat(80), `${'🎬'.repeat(60)}.mp4`]
])('%j is saved as %j', (title, name) => {
  expect(fileNameFor(title)).toBe(name)
})
