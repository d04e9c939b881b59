export { ScriptLines } from './script-lines'
