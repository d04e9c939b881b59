export { v4 as newId } from 'uuid'

export { failure } from './failure'
export { formatCount, formatDuration } from './format'
export { createQueue } from './queue'
