import 'react-native-get-random-values' // before uuid

import { AppRegistry } from 'react-native'

import { createAppStore } from '@core/store'
import { Root } from '@views/root'

import { name } from './app.json'

const store = createAppStore()

AppRegistry.registerComponent(name, () => () => <Root store={store} />)
