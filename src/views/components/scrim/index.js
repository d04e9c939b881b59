export { Scrim } from './scrim'
