export { Label } from './label'
