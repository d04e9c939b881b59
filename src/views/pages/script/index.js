export { ScriptPage } from './script'
