import { createContext, useContext } from 'react'

import { light } from './colours'

export const ToneContext = createContext(light)

/** The colours of the page that a component is on: `light` or `dark`. */
export const useTone = () => useContext(ToneContext)
