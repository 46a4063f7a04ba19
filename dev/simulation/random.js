import { randomLcg, randomNormal } from 'd3-random';

/** Repeatable randomness: the same integer seed gives the same draws. */
export function createRandom(seed) {
  // Neighbouring seeds would otherwise start with nearly the same draw.
  const next = randomLcg(Math.abs(Math.sin(seed + 1) * 1e4) % 1);
  const standardNormal = randomNormal.source(next)();
  return {
    between: (low, high) => low + (high - low) * next(),
    normal: (sd) => sd * standardNormal(),
    chance: (probability) => next() < probability,
    pick: (items) => items[Math.floor(next() * items.length)],
  };
}
