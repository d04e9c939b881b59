import { files } from '@core/files'
import { projectFolder } from '@core/reel/paths'

/** A Dual take that has lost one camera's file carries on as a take of the other. */
export const withoutLens = (take, lens) => take.merge(lens === 'front'
  ? { mode: 'back', frontFileUri: null, front: null }
  : { mode: 'selfie', backFileUri: null, back: null })

async function checkTake (take, index) {
  const [front, back] = await Promise.all([take.frontFileUri, take.backFileUri].map(path => path && files.exists(path)))
  if (!front && !back) {
    return { take: take.set('missing', true), problem: `The video file of take ${index + 1} is missing, so the reel plays without it.` }
  }
  const found = take.set('missing', false)
  if (take.mode !== 'dual' || (front && back)) return { take: found }
  const lost = front ? 'back' : 'front'
  return { take: withoutLens(found, lost), problem: `Take ${index + 1} has lost its ${lost} camera's file, so it shows one camera.` }
}

/** The project with its takes as the disk has them, and a sentence for each that has lost something. */
export async function checkFootage (project) {
  const checked = await Promise.all(project.takes.map(checkTake))
  return {
    project: project.update('takes', takes => takes.map((_, index) => checked[index].take)),
    problems: checked.flatMap(({ problem }) => problem ?? [])
  }
}

/** Whether anything but its project file lies in the project's folder, whatever that file says. */
export const holdsFootage = async projectId =>
  (await files.list(projectFolder(projectId))).some(name => !name.startsWith('project.'))
