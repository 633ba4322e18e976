// Money is an integer count of hundredths. Only a unit cost may carry fractions, until its line is rounded.

// Far below a hundredth and far above floating-point noise, so 1249.4999999999998 still rounds as a half.
const NOISE = 1e-7;

/** Rounds half away from zero, and never returns −0. */
export const roundMoney = (amount) => Math.sign(amount) * Math.floor(Math.abs(amount) + 0.5 + NOISE) + 0;

export const roundMoneyUp = (amount) => Math.ceil(amount - NOISE) + 0;

export function sum(items, valueOf = (item) => item) {
  let total = 0;
  for (const item of items) total += valueOf(item);
  return total;
}

/** A share, or null when there is nothing to take a share of. */
export const ratio = (part, whole) => (whole > 0 ? part / whole : null);

/** Splits a whole amount by weight. The odd hundredths go to the largest remainders, so the parts add up. */
export function allocate(total, weights) {
  if (weights.length === 1) return [total];
  const usable = sum(weights) > 0 ? weights : weights.map(() => 1);
  const whole = sum(usable);
  const exact = usable.map((weight) => (Math.abs(total) * weight) / whole);
  const parts = exact.map(Math.floor);
  const byRemainder = parts.map((_, index) => index).sort((a, b) => (exact[b] % 1) - (exact[a] % 1) || a - b);
  for (const index of byRemainder.slice(0, Math.abs(total) - sum(parts))) parts[index] += 1;
  return parts.map((part) => Math.sign(total) * part + 0);
}
