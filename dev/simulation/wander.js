const WAVES = 3;

/** A smooth random signal of time with this standard deviation, the same however often it is read. */
export function createWander(random, sd, [shortestSec, longestSec]) {
  const waves = Array.from({ length: WAVES }, () => ({
    radPerMs: (2 * Math.PI) / (1000 * random.between(shortestSec, longestSec)),
    phase: random.between(0, 2 * Math.PI),
  }));
  const amplitude = sd * Math.sqrt(2 / WAVES);
  return (tMs) =>
    amplitude * waves.reduce((sum, wave) => sum + Math.sin(wave.radPerMs * tMs + wave.phase), 0);
}
