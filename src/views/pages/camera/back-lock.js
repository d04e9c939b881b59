import { useEffect } from 'react'
import { BackHandler, Platform } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { noticeActions } from '@core/notices'
import { getIsTakeRunning } from '@core/takes'

/** Android's Back is a swipe from either edge, which a drag of the inset can set off. It must not end a take. */
export function BackLock () {
  const dispatch = useDispatch()
  const isTakeRunning = useSelector(getIsTakeRunning)

  useEffect(() => {
    if (Platform.OS !== 'android' || !isTakeRunning) return
    // The newest listener is asked first, so this one comes before the navigator's.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dispatch(noticeActions.show('Stop the take to leave the camera.'))
      return true
    })
    return () => subscription.remove()
  }, [dispatch, isTakeRunning])

  return null
}
