export { createFootage } from './footage'
export { openInput } from './input'
export { openVideo } from './video'
