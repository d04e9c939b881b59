import { rememberRecent } from './recent'
import { openVideo } from './video'

// Two Dual takes on either side of a seam, and one more to scrub back to.
const OPEN_FILES = 6

/** Returns `path => Promise<video>`, which spares parsing a file again. A video that is not being read holds only memory. */
export const createFootage = host => rememberRecent(OPEN_FILES, path => openVideo(host, path))
