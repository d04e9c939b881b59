// Phone only: a browser has no audio session to manage.
export { audioSession } from './service'
