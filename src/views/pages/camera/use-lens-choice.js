import { useEffect, useState } from 'react'
import { useSelector } from 'react-redux'

import { getLayout, getLiveMode } from '@core/camera'
import { placeCameras } from '@core/reel/geometry'
import { getIsTakeRunning } from '@core/takes'

const lensesOnScreen = state => placeCameras(getLayout(state), getLiveMode(state)).map(pane => pane.lens)

/** The lens that the zoom and exposure controls work on: the one last touched while it is shown, or else the main one. */
export function useLensChoice () {
  const [touched, choose] = useState(null)
  const [isExposureOpen, setExposureOpen] = useState(false)
  const lens = useSelector(state => lensesOnScreen(state).includes(touched) ? touched : lensesOnScreen(state)[0])
  const isTakeRunning = useSelector(getIsTakeRunning)
  useEffect(() => setExposureOpen(false), [isTakeRunning])
  return { lens, choose, isExposureOpen, setExposureOpen }
}
