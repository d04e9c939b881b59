// Each job is `async (host, args, { progress, signal }) => JSON`.
export { exportReel } from './export/export-reel'
export { trackFaces } from './look'
export { canDecode, probe } from './media/probe'
export { still } from './picture/still'
export { alignText, decodeSound, findPauses, speechWav } from './sound'
