export { StayAwake } from './stay-awake'
