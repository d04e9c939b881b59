import { useEffect, useRef } from 'react'

import { linkInPage } from '@core/engine/in-page'

const FILL = { position: 'absolute', width: '100%', height: '100%' }

export function EngineSurface ({ onLink, onReport, onFailed }) {
  const canvas = useRef(null)

  useEffect(() => {
    const link = linkInPage({ canvas: canvas.current, onReport, onFailed })
    const unlink = onLink(link)
    return () => {
      unlink()
      link.close()
    }
  }, [onLink, onReport, onFailed])

  return onReport ? <canvas ref={canvas} style={FILL} /> : null
}
