export { Icon } from './icon'
export { MODE_ICONS } from './mode-icons'
