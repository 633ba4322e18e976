import { unlockAll } from '../../domain/orders';
import { allows } from '../../domain/plan';
import { booksChanged } from '../books';
import { freeScanUsed, purchasesKnown } from '../slices/entitlement';

export const openLockedOrders = () => (dispatch, getState) => {
  const { entitlement, sales } = getState();
  if (allows(entitlement, 'allOrders')) dispatch(booksChanged({ sales: unlockAll(sales) }));
};

const grant = (owned) => (dispatch) => {
  dispatch(purchasesKnown(owned));
  dispatch(openLockedOrders());
  return owned;
};

/** A store that cannot be reached changes nothing, so Pro keeps working offline. */
export const refreshPurchases =
  () =>
  async (dispatch, _getState, { purchases }) => {
    const owned = await purchases.getEntitlement().catch(() => null);
    if (owned) dispatch(grant(owned));
  };

/** Resolves to `success`, `cancelled` or `failed`. */
export const buy =
  (productId) =>
  async (dispatch, _getState, { purchases }) => {
    const { outcome, entitlement } = await purchases.purchase(productId).catch(() => ({ outcome: 'failed' }));
    if (outcome === 'success') dispatch(grant(entitlement));
    return outcome;
  };

export const restorePurchases =
  () =>
  async (dispatch, _getState, { purchases }) =>
    dispatch(grant(await purchases.restore()));

export const countConfirmedScan = () => (dispatch, getState) => {
  if (!allows(getState().entitlement, 'unlimitedScans')) dispatch(freeScanUsed());
};
