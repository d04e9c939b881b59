/**
 * Stored undo steps. Each is a record of its own, written once, so that no record nears Android's 2 MB
 * and an edit writes only its own step. `history/<project>` lists them.
 */
import { records } from '@core/records'
import { createQueue, newId } from '@core/utils'

const inTurn = createQueue()
const storedIds = new WeakMap()

const indexKey = projectId => `history/${projectId}`
const stepKey = (projectId, id) => `${indexKey(projectId)}/${id}`

const readIndex = async projectId => await records.read(indexKey(projectId)).catch(() => null) ?? { ids: [], cursor: 0 }
const removeSteps = (projectId, ids) => Promise.all(ids.map(id => records.remove(stepKey(projectId, id))))

async function writeStep (projectId, step) {
  if (storedIds.has(step)) return storedIds.get(step)
  const id = newId()
  await records.write(stepKey(projectId, id), step)
  storedIds.set(step, id)
  return id
}

export const historyService = {
  /** Resolves with `{ stack, cursor }`. A history that cannot be read whole is empty: the reel itself does not need it. */
  load: projectId => inTurn(async () => {
    const { ids, cursor } = await readIndex(projectId)
    const stack = await Promise.all(ids.map(id => records.read(stepKey(projectId, id)).catch(() => null)))
    if (!stack.every(step => step?.undo && step.redo)) return { stack: [], cursor: 0 }
    stack.forEach((step, index) => storedIds.set(step, ids[index]))
    return { stack, cursor }
  }),

  save: ({ projectId, stack, cursor }) => inTurn(async () => {
    const before = await readIndex(projectId)
    const ids = await Promise.all(stack.map(step => writeStep(projectId, step)))
    await records.write(indexKey(projectId), { ids, cursor })
    await removeSteps(projectId, before.ids.filter(id => !ids.includes(id)))
  }),

  remove: projectId => inTurn(async () => {
    await removeSteps(projectId, (await readIndex(projectId)).ids)
    await records.remove(indexKey(projectId))
  })
}
