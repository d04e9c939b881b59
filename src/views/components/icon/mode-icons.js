export const MODE_ICONS = { selfie: 'person', back: 'landscape', dual: 'picture-in-picture' }
