// Where a deleted take's files wait for Undo, outside its project.
import { files } from '@core/files'
import { projectFolder } from '@core/reel/paths'

const TRASH = 'trash'

async function moveTake (take, from, to) {
  const names = (await files.list(from)).filter(name => name.startsWith(take.id))
  for (const name of names) await files.move(`${from}/${name}`, `${to}/${name}`)
}

export const trash = {
  put: take => moveTake(take, projectFolder(take.projectId), TRASH),
  takeOut: take => moveTake(take, TRASH, projectFolder(take.projectId)),
  empty: () => files.remove(TRASH)
}
