// The takes that are being recorded or are not yet in their project. Whatever is here at launch is recovered.
import { Take } from '@core/projects/entities'
import { records } from '@core/records'
import { createQueue } from '@core/utils'

const KEY = 'unfinished-takes'

const inTurn = createQueue()

async function readAll () {
  try {
    return await records.read(KEY) ?? []
  } catch (error) {
    // An unreadable journal must not stop every later take from being recorded.
    if (error.code === 'damaged') return []
    throw error
  }
}

const replace = (id, takes) => inTurn(async () => records.write(KEY, [...(await readAll()).filter(take => take.id !== id), ...takes]))

export const journal = {
  list: () => inTurn(async () => (await readAll()).map(take => Take(take))),
  note: take => replace(take.id, [take]),
  strike: take => replace(take.id, [])
}
