export { Control } from './control'
