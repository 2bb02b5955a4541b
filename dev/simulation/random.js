import { createHash } from 'node:crypto';

/** A reproducible source of choices. `fork` gives an independent one, so that one consumer does not shift another. */
export function createRandom(seed) {
  let drawCount = 0;

  function drawFraction() {
    drawCount += 1;
    return createHash('sha256').update(`${seed}:${drawCount}`).digest().readUInt32BE() / 2 ** 32;
  }

  function drawInteger(min, max) {
    return min + Math.floor(drawFraction() * (max - min + 1));
  }

  return {
    drawInteger,
    drawChance: (probability) => drawFraction() < probability,
    drawItem: (items) => items[drawInteger(0, items.length - 1)],
    fork: (name) => createRandom(`${seed}/${name}`),
  };
}
