export { UndoRedo } from './undo-redo'
