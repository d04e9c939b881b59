import { useEffect, useState } from 'react'
import { useSelector } from 'react-redux'

import { getLayout, getLiveMode } from '@core/camera'
import { placeCameras } from '@core/reel/geometry'
import { getIsTakeRunning } from '@core/takes'

/** The lens that the zoom and exposure controls work on: the one last touched while it is shown, or else the main one. */
export function getChosenLens (state, touched) {
  const shown = placeCameras(getLayout(state), getLiveMode(state)).map(pane => pane.lens)
  return shown.includes(touched) ? touched : shown[0]
}

/** What the stage and the instruments share. It does not follow the mode, so that a switch does not render the whole page. */
export function useLensChoice () {
  const [touched, choose] = useState(null)
  const [isExposureOpen, setExposureOpen] = useState(false)
  const isTakeRunning = useSelector(getIsTakeRunning)
  useEffect(() => setExposureOpen(false), [isTakeRunning])
  return { touched, choose, isExposureOpen, setExposureOpen }
}
