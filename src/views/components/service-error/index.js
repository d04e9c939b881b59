export { ServiceError } from './service-error'
