export { Teleprompter } from './teleprompter'
