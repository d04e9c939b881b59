/** The most that one reel holds. Past these the app refuses, and says which limit was met. */
export const LIMITS = {
  takes: 100,
  clips: 1000,
  overlays: 50,
  voiceovers: 20,
  titleLength: 80,
  scriptLength: 10000,
  lineLength: 200,
  overlayLength: 200
}
