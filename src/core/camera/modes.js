export const MODES = ['selfie', 'back', 'dual']

export const MODE_NAMES = { selfie: 'Selfie', back: 'Back', dual: 'Dual' }

/** The first lens of a mode carries the sound. */
export const LENSES_OF = { selfie: ['front'], back: ['back'], dual: ['front', 'back'] }

export const PALM_LENS_OF = { selfie: 'front', back: 'back', dual: 'front' }

export const NO_DUAL = 'Dual camera not supported on this device'

const MISSING = { selfie: 'No front camera on this device', back: 'No back camera on this device', dual: NO_DUAL }

/** Why the device has no such mode, or null. Every mode is allowed until the hardware is known. */
export const whyUnsupported = (mode, hardware) => hardware?.[mode].length === 0 ? MISSING[mode] : null
