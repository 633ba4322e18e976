/** The storage service, in a Map. */
export const createMemoryStorage = (values = new Map()) => ({
  values,
  claim: async () => {},
  keys: async () => [...values.keys()],
  getMany: async (keys) => keys.map((key) => values.get(key) ?? null),
  setMany: async (pairs) => pairs.forEach(([key, text]) => values.set(key, text)),
  removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
});

/** The tokens service, in a Map. */
export const createMemoryTokens = (values = new Map()) => ({
  values,
  get: async (ref) => values.get(ref),
  set: async (ref, pair) => values.set(ref, pair),
  remove: async (ref) => values.delete(ref),
});

export const REGIONS = {
  US: { decimal: '.', group: ',', country: 'US', currency: 'USD', uses24HourClock: false },
  DE: { decimal: ',', group: '.', country: 'DE', currency: 'EUR', uses24HourClock: true },
};
