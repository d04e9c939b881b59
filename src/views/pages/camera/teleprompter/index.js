export { AddScript, Teleprompter } from './teleprompter'
