export { captionActions } from './actions'
export { captionEdits } from './edits'
export { captionsReducer } from './reducer'
export { captionSagas } from './sagas'
export {
  getCaptionRefusal, getCaptionRows, getCaptionTrack, getCaptioning, getEditRefusal, getHasEstimatedLines, getNewTakeCount, getNudgeRefusal, getShowsScript
} from './selectors'
