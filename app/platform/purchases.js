const unavailable = () => Promise.reject(new Error('This build has no store billing.'));

/** Store billing goes behind this interface. Until then the paywall says that the store is unavailable. */
export const purchases = {
  getProducts: unavailable,
  purchase: unavailable,
  restore: unavailable,
  getEntitlement: unavailable,
};
