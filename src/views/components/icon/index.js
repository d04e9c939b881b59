export { Icon } from './icon'
