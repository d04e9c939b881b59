import { usePreventRemove } from '@react-navigation/native'
import { useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { captionActions, getCaptionRefusal } from '@core/captions'
import { getHasKey } from '@core/keys'
import { navigationActions } from '@core/navigation'

import { Keys } from './keys'

/** `route.params.service` is the service that another screen sent the creator here for. */
export function KeysPage ({ navigation, route }) {
  const dispatch = useDispatch()
  const askedFor = route.params?.service
  const [typed, setTyped] = useState({})
  const [leaving, setLeaving] = useState(null)
  const hasSpeechKey = useSelector(state => getHasKey(state, 'speech'))
  const scriptRefusal = useSelector(state => askedFor === 'speech' ? getCaptionRefusal(state, 'script') : 'Open a reel and go to Captions first')

  const hasUnsavedText = Object.values(typed).some(fields => Object.values(fields).some(Boolean))
  usePreventRemove(hasUnsavedText, ({ data }) => setLeaving(data.action))

  function captionWithScript () {
    dispatch(captionActions.make('script'))
    dispatch(navigationActions.back())
  }

  return (
    <Keys
      firstOpen={askedFor ?? 'speech'}
      typed={typed}
      onType={(name, fields) => setTyped(all => ({ ...all, [name]: fields }))}
      scriptOffer={hasSpeechKey ? null : { reason: scriptRefusal, onPress: captionWithScript }}
      leaving={leaving && { onConfirm: () => navigation.dispatch(leaving), onClose: () => setLeaving(null) }}
    />
  )
}
