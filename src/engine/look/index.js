export { createLook } from './look'
export { trackFaces } from './track-faces'
