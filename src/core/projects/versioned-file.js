// An all-or-nothing project file. iOS will not move a file onto another, so each save gets the next number.
import { files } from '@core/files'
import { projectFile, projectFolder } from '@core/reel/paths'

const numbered = (projectId, number) => projectFile(projectId, `project.${number}.json`)

async function savedNumbers (projectId) {
  const names = await files.list(projectFolder(projectId))
  return names.flatMap(name => /^project\.(\d+)\.json$/.exec(name)?.[1] ?? []).map(Number)
}

/** The newest save's text, or null if there is none. */
export async function readNewest (projectId) {
  const numbers = await savedNumbers(projectId)
  return numbers.length > 0 ? files.readText(numbered(projectId, Math.max(...numbers))) : null
}

export async function writeNext (projectId, text) {
  const older = await savedNumbers(projectId)
  const draft = projectFile(projectId, 'project.draft')
  await files.remove(draft)
  await files.writeText(draft, text)
  await files.move(draft, numbered(projectId, Math.max(0, ...older) + 1))
  await Promise.all(older.map(number => files.remove(numbered(projectId, number))))
}
