export { Field } from './field'
