export { engine } from './engine'
export { runJob } from './sagas'
