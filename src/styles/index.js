export { dark, light } from './colours'
export { COLUMN_WIDTH, TARGET, radius, space, type } from './metrics'
export { ToneContext, useTone } from './tone'
