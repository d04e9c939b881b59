export { ReelPlayer } from './reel-player'
