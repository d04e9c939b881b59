export { Choice } from './choice'
