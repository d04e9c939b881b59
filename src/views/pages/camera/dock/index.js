export { Badges } from './badges'
export { Dock } from './dock'
export { Instruments } from './instruments'
