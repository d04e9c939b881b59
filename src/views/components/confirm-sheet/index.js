export { ConfirmSheet } from './confirm-sheet'
