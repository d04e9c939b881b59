import iconFont from '@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf'
import { createRoot } from 'react-dom/client'

import { createAppStore } from '@core/store'
import { Root } from '@views/root'

document.fonts.add(new FontFace('MaterialIcons-Regular', `url(${iconFont})`, { display: 'block' }))

createRoot(document.getElementById('root')).render(<Root store={createAppStore()} />)
