export { EditorPage } from './editor'
