// Class names stand here whole, because Tailwind finds them by reading the source.

export const TEXT_TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  brand: 'text-brand',
  onBrand: 'text-onBrand',
  onHero: 'text-onHero',
  page: 'text-page',
  gain: 'text-gain',
  warn: 'text-warn',
  loss: 'text-loss',
  info: 'text-info',
};

export const TINTS = {
  muted: 'bg-mutedTint',
  brand: 'bg-brandTint',
  gain: 'bg-gainTint',
  warn: 'bg-warnTint',
  loss: 'bg-lossTint',
  info: 'bg-infoTint',
};

/** A ceiling is not yet a gain, so it stays plain. */
export const toneOfProfit = (amount, isCeiling) => (amount < 0 ? 'loss' : amount > 0 && !isCeiling ? 'gain' : 'ink');
