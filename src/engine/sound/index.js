export { alignText, decodeSound, findPauses, speechWav } from './jobs'
export { createMixer } from './mixer'
