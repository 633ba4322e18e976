import { addMonths, firstDayOf, monthOf, startOfDay } from '../../domain/dates';
import { changeRecords } from '../../domain/monthly';
import { isShopSale } from '../../domain/orders';
import { booksChanged, EMPTY_TABLES } from '../books';
import { sessionChanged } from '../slices/session';
import { settingsChanged } from '../slices/settings';
import { shopChanged, shopSlice } from '../slices/shop';
import { keepTokens } from './shopRequests';
import { stopSync, syncShop } from './sync';

// Enough for the printer check to see the same weeks last year.
const MONTHS_OF_HISTORY = 14;

const removeShopRecords = () => (dispatch, getState) => {
  const sales = changeRecords(getState().sales, (sale) => (isShopSale(sale) ? null : sale));
  dispatch(booksChanged({ sales, ledger: {}, fetched: EMPTY_TABLES.fetched, shop: shopSlice.getInitialState() }));
};

const keepSignIn =
  ({ tokens: granted, shop: { id, name } }) =>
  async (dispatch, getState, services) => {
    await dispatch(stopSync());
    await keepTokens(getState().shop.tokenRef, granted, services);
    if (getState().shop.id !== id) dispatch(removeShopRecords());
    const { shop, session } = getState();
    const from = shop.from ?? startOfDay(firstDayOf(addMonths(monthOf(session.today), -MONTHS_OF_HISTORY)));
    dispatch(shopChanged({ state: 'connected', id, name, from }));
    dispatch(settingsChanged({ onboarded: true }));
  };

/** Runs a step of signing in, then syncs. A step may resolve to a problem, in place of connecting. */
const whileConnecting = (step) => async (dispatch) => {
  dispatch(sessionChanged({ isConnecting: true, shopProblem: null }));
  const problem = await step().catch(({ reason = 'unexpected' }) => ({ reason, isSignIn: true }));
  dispatch(
    sessionChanged({ isConnecting: false, shopProblem: problem && problem.reason !== 'cancelled' ? problem : null }),
  );
  if (!problem) await dispatch(syncShop());
};

export const connectShop =
  () =>
  (dispatch, getState, { syncClient, jobs, flush }) =>
    dispatch(
      whileConnecting(async () => {
        if (!syncClient.isConfigured) return { reason: 'not_configured', isSignIn: true };
        // A browser leaves the app to sign in.
        await flush();
        const signIn = await syncClient.signIn();
        const { shop } = getState();
        if (!shop.id || shop.id === signIn.shop.id) return dispatch(keepSignIn(signIn));
        jobs.otherSignIn = signIn;
        return { reason: 'other_shop', name: signIn.shop.name };
      }),
    );

/** The books hold one shop. This is the seller's yes to replacing its orders with those of the shop just signed in to. */
export const switchShop =
  () =>
  (dispatch, _getState, { jobs }) =>
    dispatch(whileConnecting(() => dispatch(keepSignIn(jobs.otherSignIn))));

export const dismissShopProblem =
  () =>
  (dispatch, _getState, { jobs }) => {
    jobs.otherSignIn = null;
    dispatch(sessionChanged({ shopProblem: null }));
  };

export const disconnectShop =
  ({ removeOrders = false } = {}) =>
  async (dispatch, getState, { tokens, flush }) => {
    dispatch(shopChanged({ state: 'disconnected' }));
    await dispatch(stopSync());
    await tokens.remove(getState().shop.tokenRef);
    dispatch(dismissShopProblem());
    if (removeOrders) dispatch(removeShopRecords());
    await flush();
  };
