import { HEIGHT, WIDTH, backdrop, box, fill, oval, stroke } from './paint'

const SKIN = '#c98a62'
const SHADE = '#b0744f'
const HAIR = '#2a1c19'

const drawRoom = backdrop(ctx => {
  box(ctx, '#35605f', 0, 0, WIDTH, HEIGHT)
  box(ctx, '#f0e2c8', 44, 250, 150, 200, 6)
  box(ctx, '#d9774a', 60, 266, 118, 168)
  oval(ctx, '#f6c667', 119, 330, 30)
  fill(ctx, '#7b3f35', 'M60 434V400l36-40 30 34 22-20 30 36v24z')
  box(ctx, '#22403f', 540, 560, 180, 14)
  stroke(ctx, '#7fb069', 18, 'M630 500V390M624 500Q610 440 575 415M636 500Q650 450 690 420')
  fill(ctx, '#e8d5b5', 'M590 490h80l-10 70h-60z')
})

function drawEye (ctx, x, openness) {
  oval(ctx, '#fbf6f0', x, -10, 27, 15 * openness)
  oval(ctx, '#3d2418', x, -10, 13, 14 * openness)
  oval(ctx, '#ffffff', x + 4, -14, 3.5, 3.5 * openness)
  stroke(ctx, HAIR, 5, `M${x - 28} -10q28 ${-30 * openness} 56 0`)
  stroke(ctx, HAIR, 9, `M${x - 30} -52q30 -18 60 0`)
}

function drawHead (ctx, seconds, loudness) {
  for (const side of [-1, 1]) {
    oval(ctx, SHADE, side * 138, 14, 20, 32)
    oval(ctx, '#f6c667', side * 140, 54, 10)
  }
  fill(ctx, SKIN, 'M-138 -40C-138 -215 138 -215 138 -40C138 90 80 180 0 180S-138 90 -138 -40z')
  fill(ctx, HAIR, 'M-150 -10C-185 -260 185 -260 150 -10Q120 -110 30 -140Q-40 -80 -122 -70z')
  for (const x of [-58, 58]) drawEye(ctx, x, seconds % 3.7 < 0.12 ? 0.1 : 1)
  stroke(ctx, SHADE, 7, 'M-20 52q20 16 40 0')
  const mouth = `M-44 96q44 10 88 0q-44 ${26 + 56 * loudness} -88 0z`
  fill(ctx, '#5b1f22', mouth)
  if (loudness > 0.2) fill(ctx, '#fbf6f0', 'M-34 100q34 6 68 0q-34 24 -68 0z')
  stroke(ctx, '#a3493f', 7, mouth)
}

/** The front camera's picture: someone talking, whose mouth opens with `loudness`. */
export function drawPresenter (ctx, seconds, loudness) {
  drawRoom(ctx)
  ctx.translate(WIDTH / 2 + 8 * Math.sin(seconds * 0.9), 560 + 5 * Math.sin(seconds * 1.7))
  fill(ctx, HAIR, 'M-170 -40C-190 -280 190 -280 170 -40Q215 200 130 270H-130Q-215 200 -170 -40z')
  fill(ctx, '#e9a23b', 'M-330 760Q-340 300 -70 250H70Q340 300 330 760z')
  fill(ctx, SHADE, 'M-58 120H58V252Q0 330 -58 252z')
  stroke(ctx, '#cf8a25', 16, 'M-70 254Q0 345 70 254')
  ctx.rotate(0.035 * Math.sin(seconds * 1.3))
  drawHead(ctx, seconds, loudness)
}
