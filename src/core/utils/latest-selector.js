import { createSelectorCreator, lruMemoize } from 'reselect'

/** A selector that keeps one result. The default cache keeps one for every string or undo step that it has seen. */
export const createLatestSelector = createSelectorCreator({ memoize: lruMemoize, argsMemoize: lruMemoize })
