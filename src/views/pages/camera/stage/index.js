export { Stage } from './stage'
