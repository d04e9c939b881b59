import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native'
import { StatusBar } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { EmptyState } from '@components/empty-state'
import { JobEngine } from '@components/job-engine'
import { NoticeStack } from '@components/notice-stack'
import { getLaunchPhase } from '@core/lifecycle'
import { getScreen, navigationActions, navigationService } from '@core/navigation'
import { dark } from '@styles'
import { Routes, SCREENS } from '@views/routes'

function ScreenStatusBar () {
  const { tone } = SCREENS[useSelector(getScreen)]
  return <StatusBar barStyle={tone === dark ? 'light-content' : 'dark-content'} />
}

export function AppShell () {
  const dispatch = useDispatch()
  const navigator = useNavigationContainerRef()
  const phase = useSelector(getLaunchPhase)

  if (phase === 'starting') return null
  if (phase === 'elsewhere') {
    return <EmptyState icon='tab' title='Open in another tab' message='Reels Recorder runs in one tab at a time, to keep your reels safe. Close the other tab and it opens here.' />
  }
  return (
    <>
      <JobEngine />
      <ScreenStatusBar />
      <NavigationContainer
        ref={navigator}
        documentTitle={{ enabled: false }}
        onReady={() => navigationService.attach(navigator)}
        onStateChange={() => dispatch(navigationActions.shown(navigator.getCurrentRoute().name))}
      >
        <Routes />
      </NavigationContainer>
      <NoticeStack />
    </>
  )
}
