import { createNativeStackNavigator } from '@react-navigation/native-stack'

import { CameraPage } from '@pages/camera'
import { CaptionsPage } from '@pages/captions'
import { EditorPage } from '@pages/editor'
import { ExportPage } from '@pages/export'
import { KeysPage } from '@pages/keys'
import { ProjectsPage } from '@pages/projects'
import { ScriptPage } from '@pages/script'
import { WriterPage } from '@pages/writer'
import { ToneContext, dark, light } from '@styles'

const Stack = createNativeStackNavigator()

// Pages that show footage are dark. They are full of sideways drags, which must not be taken for Back.
export const SCREENS = {
  Projects: { Page: ProjectsPage, tone: light },
  Camera: { Page: CameraPage, tone: dark },
  Script: { Page: ScriptPage, tone: light },
  Editor: { Page: EditorPage, tone: dark },
  Captions: { Page: CaptionsPage, tone: dark },
  Writer: { Page: WriterPage, tone: light },
  Export: { Page: ExportPage, tone: dark },
  Keys: { Page: KeysPage, tone: light }
}

export const Routes = () => (
  <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
    {Object.entries(SCREENS).map(([name, { Page, tone }]) => (
      <Stack.Screen key={name} name={name} options={{ gestureEnabled: tone === light, contentStyle: { backgroundColor: tone.ground } }}>
        {props => <ToneContext value={tone}><Page {...props} /></ToneContext>}
      </Stack.Screen>
    ))}
  </Stack.Navigator>
)
