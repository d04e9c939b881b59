/** Averages along each row, and writes the rows as columns. Beyond the edges there is nothing. */
function blurAndTurn (values, width, height, radius) {
  const turned = new Float32Array(values.length)
  const scale = 1 / (2 * radius + 1)
  for (let y = 0; y < height; y++) {
    const row = y * width
    let sum = 0
    for (let x = -radius; x < width; x++) {
      if (x + radius < width) sum += values[row + x + radius]
      if (x > radius) sum -= values[row + x - radius - 1]
      if (x >= 0) turned[x * height + y] = sum * scale
    }
  }
  return turned
}

/** A box blur of one channel, whose cost does not depend on the radius. */
export const blur = (values, width, height, radius) =>
  blurAndTurn(blurAndTurn(values, width, height, radius), height, width, radius)
