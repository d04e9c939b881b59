// Keeps the picture that Projects shows in step with the chosen cover frame.
import { actionChannel, call, select, take } from 'redux-saga/effects'
import { buffers } from 'redux-saga'

import { runJob } from '@core/engine'
import { files } from '@core/files'
import { navigationActions } from '@core/navigation'
import { changeStoredProject, getPlan, getProject, projectActions, projectFile } from '@core/projects'
import { newId } from '@core/utils'

import { exportActions } from './actions'
import { getCoverTimeMs } from './selectors'

const COVER_WIDTH = 360

function getCoverSource (state) {
  const { id, coverTimeMs, coverPath } = getProject(state)
  const plan = getPlan(state)
  return { id, coverPath, plan, atMs: coverTimeMs === null || plan.clips.length === 0 ? null : getCoverTimeMs(state) }
}

function * drawCover ({ id, coverPath, plan, atMs }) {
  // Each picture has a name of its own, because image views cache by name.
  const path = atMs === null ? null : projectFile(id, `cover-${newId()}.jpg`)
  if (path === coverPath) return
  if (path) yield call(runJob, 'still', { plan, atMs, width: COVER_WIDTH, path })
  yield call(changeStoredProject, id, project => project.set('coverPath', path))
  if (coverPath) yield call(files.remove, coverPath)
}

export function * watchCover () {
  const moments = yield actionChannel([projectActions.PROJECT_OPENED, exportActions.COVER_CHOSEN, navigationActions.SCREEN_SHOWN], buffers.expanding())
  let drawn = null
  while (true) {
    const { type } = yield take(moments)
    const source = yield select(getCoverSource)
    const isStale = type !== projectActions.PROJECT_OPENED && source.id === drawn?.id && (source.plan !== drawn.plan || source.atMs !== drawn.atMs)
    drawn = source
    try {
      if (isStale) yield call(drawCover, source)
    } catch (error) {
      // The last picture stays. What stopped this one, such as a full disk, is reported by the save or export that it stops too.
      drawn = { ...source, plan: null }
    }
  }
}
