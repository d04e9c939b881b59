export { CameraPage } from './camera'
