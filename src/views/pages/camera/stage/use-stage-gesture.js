import { useRef } from 'react'
import { useCompetingGestures, useLongPressGesture, usePanGesture, usePinchGesture, useSimultaneousGestures, useTapGesture } from 'react-native-gesture-handler'
import { useStore } from 'react-redux'

import { MODES, cameraActions, getLayout, getLenses, getLiveMode, getWantedMode } from '@core/camera'
import { placeCameras } from '@core/reel/geometry'
import { getTakePhase, takeActions } from '@core/takes'

import { dragged, gripAt, paneAt, resized, swipeStep } from './touches'

const SLOP = 10

/**
 * All of the stage's gestures as one, so that a second finger may land outside the inset that it pinches.
 * They run in JavaScript: every move goes through the store, where a take records it.
 */
export function useStageGesture (frame, lensChoice) {
  const { dispatch, getState } = useStore()
  const drag = useRef(null)
  const pinch = useRef(null)

  function scene () {
    const layout = getLayout(getState())
    return { layout, frame, panes: placeCameras(layout, getLiveMode(getState())) }
  }

  function focusAt (point, lock) {
    if (getTakePhase(getState()) === 'countdown') return dispatch(takeActions.stop())
    const { lens, x, y } = paneAt(scene().panes, frame, point)
    dispatch(cameraActions.focus(lens, { x, y, lock }))
    lensChoice.choose(lens)
    lensChoice.setExposureOpen(true)
  }

  function swipe (step) {
    const mode = step !== 0 && MODES[MODES.indexOf(getWantedMode(getState())) + step]
    if (mode) dispatch(cameraActions.chooseMode(mode))
  }

  const travel = ({ x, y }) => ({ x: x - drag.current.from.x, y: y - drag.current.from.y })

  function follow (point) {
    if (!drag.current || drag.current.grip === 'picture') return
    dispatch(cameraActions.changeLayout(dragged(drag.current.grip, drag.current.layout, frame, travel(point))))
  }

  const panning = usePanGesture({
    disableReanimated: true,
    minDistance: SLOP,
    maxPointers: 1,
    onBegin ({ x, y }) {
      drag.current = { from: { x, y }, grip: gripAt(scene(), { x, y }), layout: scene().layout }
    },
    onActivate: follow,
    onUpdate: follow,
    onDeactivate (event) {
      if (drag.current?.grip === 'picture' && !event.canceled) swipe(swipeStep(travel(event), event.velocityX))
    }
  })

  const pinching = usePinchGesture({
    disableReanimated: true,
    onActivate ({ focalX, focalY }) {
      const { layout, panes } = scene()
      const { lens, isInset } = paneAt(panes, frame, { x: focalX, y: focalY })
      drag.current = null
      pinch.current = { layout, lens, isInset, zoom: getLenses(getState())[lens].zoom }
      if (!isInset) lensChoice.choose(lens)
    },
    onUpdate ({ scale }) {
      const { layout, lens, isInset, zoom } = pinch.current
      dispatch(isInset ? cameraActions.changeLayout(resized(layout, scale)) : cameraActions.adjust(lens, { zoom: zoom * scale }))
    }
  })

  const holding = useLongPressGesture({ disableReanimated: true, maxDistance: SLOP, onActivate: point => focusAt(point, true) })
  const tapping = useTapGesture({ disableReanimated: true, maxDistance: SLOP, onActivate: point => focusAt(point, false) })

  return useCompetingGestures(useSimultaneousGestures(panning, pinching), holding, tapping)
}
