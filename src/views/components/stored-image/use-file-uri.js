import { useEffect, useState } from 'react'

import { files } from '@core/files'

/** An address for one of the app's files, or null while there is none. */
export function useFileUri (path) {
  const [found, setFound] = useState(null)
  useEffect(() => {
    if (!path) return
    let wanted = true
    const finding = files.uri(path).catch(() => null)
    finding.then(uri => wanted && setFound({ path, uri }))
    return () => {
      wanted = false
      finding.then(uri => uri && files.release(uri))
    }
  }, [path])
  return found && found.path === path ? found.uri : null
}
