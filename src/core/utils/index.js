export { v4 as newId } from 'uuid'

export { failure } from './failure'
export { formatBytes, formatCount, formatDuration, formatLength, formatSeconds, formatTenths } from './format'
export { createLatestSelector } from './latest-selector'
export { createQueue } from './queue'
export { relaying } from './relaying'
