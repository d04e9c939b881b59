export { Swatches } from './swatches'
