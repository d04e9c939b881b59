export { records } from './service'
