export { LensView } from './lens-view'
