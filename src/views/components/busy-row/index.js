export { BusyRow } from './busy-row'
