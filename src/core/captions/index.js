export { captionActions } from './actions'
export { captionEdits } from './edits'
export { captionsReducer } from './reducer'
export { captionSagas } from './sagas'
export {
  getCanNudge, getCaptionRefusal, getCaptionRows, getCaptionTrack, getCaptioning, getHasEstimatedLines, getNewTakeCount, getShowsScript
} from './selectors'
