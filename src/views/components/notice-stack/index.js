export { NoticeStack } from './notice-stack'
