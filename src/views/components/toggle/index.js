export { Toggle } from './toggle'
