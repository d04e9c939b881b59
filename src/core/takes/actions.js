export const takeActions = {
  RECORD_ASKED: 'TAKE_RECORD_ASKED',
  STOP_ASKED: 'TAKE_STOP_ASKED',
  DELETE_ASKED: 'TAKE_DELETE_ASKED',
  RESTORE_ASKED: 'TAKE_RESTORE_ASKED',
  FINISH_ASKED: 'TAKE_FINISH_ASKED',

  COUNTED: 'TAKE_COUNTED',
  STARTING: 'TAKE_STARTING',
  STARTED: 'TAKE_STARTED',
  TICKED: 'TAKE_TICKED',
  STOPPING: 'TAKE_STOPPING',
  STOPPED: 'TAKE_STOPPED',
  SETTLED: 'TAKE_SETTLED',
  FINISHED: 'TAKE_FINISHED',
  STORAGE_MEASURED: 'TAKE_STORAGE_MEASURED',

  TAKE_ADDED: 'TAKE_ADDED',
  TAKE_DELETED: 'TAKE_DELETED',
  TAKE_RESTORED: 'TAKE_RESTORED',

  /** Starts the countdown, and then the take. */
  record: () => ({ type: takeActions.RECORD_ASKED }),

  /** Cancels the countdown, or stops the take. */
  stop: () => ({ type: takeActions.STOP_ASKED }),

  deleteLast: () => ({ type: takeActions.DELETE_ASKED }),

  /** Undoes a Delete Last Take of this visit to the Camera. */
  restore: takeId => ({ type: takeActions.RESTORE_ASKED, payload: { takeId } }),

  /** Answered by `finished`, once each of the open reel's takes has had its stills and its trim, or has failed to. */
  finish: () => ({ type: takeActions.FINISH_ASKED }),

  finished: () => ({ type: takeActions.FINISHED }),

  counted: secondsLeft => ({ type: takeActions.COUNTED, payload: { secondsLeft } }),

  starting: () => ({ type: takeActions.STARTING }),

  /** `startedAt` is a `Date.now()`. */
  started: (startedAt, limitMs) => ({ type: takeActions.STARTED, payload: { startedAt, limitMs } }),

  ticked: elapsedMs => ({ type: takeActions.TICKED, payload: { elapsedMs } }),

  /** `endedBy` is 'button' or 'palm' when the creator stopped it, and otherwise 'limit', 'storage' or 'interruption'. */
  stopping: endedBy => ({ type: takeActions.STOPPING, payload: { endedBy } }),

  /** The take's files are closed, so the camera is free. */
  stopped: endedBy => ({ type: takeActions.STOPPED, payload: { endedBy } }),

  /** Back to idle, whether or not a take came of it. */
  settled: () => ({ type: takeActions.SETTLED }),

  storageMeasured: freeBytes => ({ type: takeActions.STORAGE_MEASURED, payload: { freeBytes } }),

  /** `endedBy` is as for `stopping`. */
  added: (take, clip, endedBy) => ({ type: takeActions.TAKE_ADDED, payload: { take, clip, endedBy } }),

  /** `parts` is `{ take, rows }`, from `partsOf`. */
  deleted: parts => ({ type: takeActions.TAKE_DELETED, payload: parts }),

  restored: parts => ({ type: takeActions.TAKE_RESTORED, payload: parts })
}
