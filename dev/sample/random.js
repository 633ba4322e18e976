import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

const STEPS = 1_000_000;

export function createRandom(seed) {
  const generator = xoroshiro128plus(seed);
  const between = (least, most) => unsafeUniformIntDistribution(least, most, generator);
  const fraction = () => between(0, STEPS - 1) / STEPS;
  return {
    between,
    chance: (share) => fraction() < share,
    pick: (items) => items[between(0, items.length - 1)],
    /** Favors the start of the list, as sales favor best sellers. */
    pickPopular: (items) => items[Math.floor(fraction() ** 1.7 * items.length)],
    /** A whole number that averages to `mean`. */
    around: (mean) => Math.floor(mean * (0.6 + 0.8 * fraction()) + fraction()),
  };
}
