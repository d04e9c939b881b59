// Speaks the sample cameras' line with the Flite voice in ffmpeg. Run it after changing speech.json.
const { text } = require('../src/core/camera/samples/speech.json')
const { run } = require('./lib/programs')

// Each sentence is spoken apart and followed by a pause, so that pause removal has something to find.
const sentences = text.match(/[^.]+\./g).map(sentence => sentence.trim())
const spoken = sentences.map((sentence, index) => `flite=voice=slt:text='${sentence}',apad=pad_dur=0.9[s${index}]`)
const joined = `${sentences.map((_, index) => `[s${index}]`).join('')}concat=n=${sentences.length}:v=0:a=1,adelay=300`

run('ffmpeg', '-v', 'error', '-y', '-filter_complex', [...spoken, joined].join(';'),
  '-ar', '22050', '-b:a', '32k', '-map_metadata', '-1', '-bitexact', 'src/core/camera/samples/speech.mp3')
