export { adjustable } from './adjustable'
export { Slider } from './slider'
