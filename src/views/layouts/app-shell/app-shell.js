import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native'
import { StatusBar } from 'react-native'
import { useSelector, useStore } from 'react-redux'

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
  const navigator = useNavigationContainerRef()
  const store = useStore()
  const phase = useSelector(getLaunchPhase)
  const report = () => store.dispatch(navigationActions.shown(navigator.getCurrentRoute().name))

  function attach () {
    navigationService.attach(navigator)
    // Android rebuilds the views when the font size or language changes. The store lives on, but the stack starts afresh.
    if (getScreen(store.getState()) !== navigator.getCurrentRoute().name) report()
  }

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
        onReady={attach}
        onStateChange={report}
      >
        <Routes />
      </NavigationContainer>
      <NoticeStack />
    </>
  )
}
