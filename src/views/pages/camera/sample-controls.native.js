// A phone has no sample cameras.
const Nothing = () => null

export { Nothing as SamplesBadges, Nothing as SamplesButton, Nothing as SamplesToggle }
