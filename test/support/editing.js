// A project in the real reducers, with no files behind it, for testing edits.
const { List } = require('immutable')
const { legacy_createStore: createStore } = require('redux')

const { CaptionLine, Clip, Project, Take, getPlan, projectActions } = require('@core/projects')
const { rootReducer } = require('@core/reducers')

const makeTake = (id, durationMs) =>
  Take({ id, projectId: 'reel', durationMs, frontFileUri: `${id}.mp4`, front: { width: 1080, height: 1920, mirrored: true } })

const wholeClip = take => Clip({ id: `${take.id}-clip`, takeId: take.id, outMs: take.durationMs })

/** A caption line from `[word, startMs, endMs]`s. */
const makeLine = (takeId, ...words) => CaptionLine({
  id: `${takeId}-${words[0][0]}`,
  takeId,
  text: words.map(([w]) => w).join(' '),
  words: words.map(([w, startMs, endMs]) => ({ w, startMs, endMs }))
})

/** `lengths` maps each take's id to its length. Its clip is `<id>-clip`. */
function makeProject (lengths, lines = []) {
  const takes = List(Object.entries(lengths).map(([id, durationMs]) => makeTake(id, durationMs)))
  return Project({ id: 'reel', title: 'Reel', status: 'editing', takes, clips: takes.map(wholeClip), captionLines: List(lines) })
}

function openProject (project, store = createStore(rootReducer)) {
  store.dispatch(projectActions.opened(project))
  return {
    run: (...actions) => actions.forEach(store.dispatch),
    select: selector => selector(store.getState()),
    project: () => store.getState().project,
    plan: () => getPlan(store.getState()),
    /** Each clip as `[takeId, inMs, outMs]`. */
    cuts: () => store.getState().project.clips.toArray().map(({ takeId, inMs, outMs }) => [takeId, inMs, outMs])
  }
}

/** Lets sagas and storage run until `isDone()` holds. */
async function until (isDone) {
  for (let tries = 0; !await isDone(); tries++) {
    if (tries > 3000) throw new Error(`Still waiting for ${isDone}`)
    await new Promise(resolve => setTimeout(resolve, 10))
  }
}

module.exports = { makeLine, makeProject, makeTake, openProject, until, wholeClip }
