export { files } from './service'
