import { useEffect } from 'react'

import { activateKeepAwake, deactivateKeepAwake } from './service'

let holders = 0

/** The screen stays on while any of these is mounted. */
export function StayAwake () {
  useEffect(() => {
    if (holders++ === 0) activateKeepAwake()
    return () => {
      if (--holders === 0) deactivateKeepAwake()
    }
  }, [])
  return null
}
