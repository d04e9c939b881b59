import { HEIGHT, WIDTH, backdrop, box, fill, oval, stroke } from './paint'

const HORIZON = 720

const drawCoast = backdrop(ctx => {
  const sky = ctx.createLinearGradient(0, 0, 0, HORIZON)
  sky.addColorStop(0, '#4b5fa8')
  sky.addColorStop(0.6, '#e58f8b')
  sky.addColorStop(1, '#fbd38d')
  box(ctx, sky, 0, 0, WIDTH, HORIZON)
  oval(ctx, '#fff1c9', 430, 650, 86)
  fill(ctx, '#7c6396', `M400 ${HORIZON}l130-80 70 40 120-100V${HORIZON}z`)
  box(ctx, '#27477d', 0, HORIZON, WIDTH, HEIGHT - HORIZON)
  fill(ctx, '#2b2a4a', 'M0 600q120-10 190 40t90 130H0z')
  fill(ctx, '#f7f0e6', 'M84 612l14-200h40l14 206z')
  fill(ctx, '#d9483b', 'M89 545l3-44h52l3 44zM92 412l26-62 26 62z')
})

/** Where something that crosses the picture again and again has got to. */
const drift = (seconds, speed, start) => (start + seconds * speed) % (WIDTH + 400) - 200

/** The back camera's picture: a boat crossing a bay. */
export function drawHarbour (ctx, seconds) {
  drawCoast(ctx)
  for (const [y, speed, start] of [[170, 14, 300], [300, 22, 700]]) {
    box(ctx, '#ffffff55', drift(seconds, speed, start), y, 190, 34, 17)
  }
  for (let row = 0; row < 9; row++) {
    const width = 150 - row * 9 + 24 * Math.sin(seconds * 2 + row * 1.9)
    box(ctx, '#fbd38d88', 430 - width / 2, HORIZON + 24 + row * 52, width, 9, 5)
  }
  ctx.translate(drift(seconds, 46, 380), 940 + 6 * Math.sin(seconds * 2))
  ctx.rotate(0.04 * Math.sin(seconds * 1.6))
  fill(ctx, '#f7f0e6', 'M6 -250V-16H128zM-8 -200V-16H-92z')
  stroke(ctx, '#2b2a4a', 6, 'M0 -256V0')
  fill(ctx, '#d9483b', 'M-116 0H140l-42 48H-84z')
}
