import { usePreventRemove } from '@react-navigation/native'
import { useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { captionActions, getCaptionRefusal } from '@core/captions'
import { getHasKey } from '@core/keys'
import { navigationActions } from '@core/navigation'

import { Keys } from './keys'

/** `route.params` may name the `service` that another screen sent the creator here for, and say that its key `isNeeded`. */
export function KeysPage ({ navigation, route }) {
  const dispatch = useDispatch()
  const { service = 'speech', isNeeded } = route.params ?? {}
  const [typed, setTyped] = useState({})
  const [leaving, setLeaving] = useState(null)
  const hasKey = useSelector(state => getHasKey(state, service))
  const scriptRefusal = useSelector(state => route.params ? getCaptionRefusal(state, 'script') : 'Open a reel and go to Captions first')

  const hasUnsavedText = Object.values(typed).some(fields => Object.values(fields).some(Boolean))
  usePreventRemove(hasUnsavedText, ({ data }) => setLeaving(data.action))

  function captionWithScript () {
    dispatch(captionActions.make('script'))
    dispatch(navigationActions.back())
  }

  return (
    <Keys
      firstOpen={service}
      notice={isNeeded && !hasKey ? `Add a ${service} key first` : null}
      typed={typed}
      onType={(name, fields) => setTyped(all => ({ ...all, [name]: fields }))}
      scriptOffer={service === 'speech' && !hasKey ? { reason: scriptRefusal, onPress: captionWithScript } : null}
      leaving={leaving && { onConfirm: () => navigation.dispatch(leaving), onClose: () => setLeaving(null) }}
    />
  )
}
