export { assets } from './service'
