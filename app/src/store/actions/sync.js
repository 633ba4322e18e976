import { mergeDelivery, splitAtWholeMonths } from '../../domain/orders';
import { allows } from '../../domain/plan';
import { booksChanged, EMPTY_TABLES } from '../books';
import { selectHasAmounts } from '../selectors/basics';
import { sessionChanged } from '../slices/session';
import { settingsChanged } from '../slices/settings';
import { shopChanged } from '../slices/shop';
import { fetchPage } from './shopRequests';

const payoutCurrencyOf = ({ entries }) =>
  entries.reduce((newest, entry) => (entry.at > newest.at ? entry : newest), entries[0])?.currency;

export const adoptPayoutCurrency = (currency) => (dispatch) => {
  dispatch(settingsChanged({ currency }));
  dispatch(shopChanged({ currency }));
};

/** The page and the place to resume from change together, so a sync that is cut loses nothing and repeats nothing. */
const acceptPage =
  (page) =>
  (dispatch, getState, { clock }) => {
    const { shop, sales, ledger, catalog, settings, entitlement, fetched: earlier } = getState();
    const fetched = { orders: earlier.orders.concat(page.orders), entries: earlier.entries.concat(page.entries) };
    const { ready, waiting } = page.cursor
      ? splitAtWholeMonths(fetched, page.completeFrom, sales)
      : { ready: fetched, waiting: EMPTY_TABLES.fetched };
    const context = { catalog, currency: settings.currency, opensAll: allows(entitlement, 'allOrders') };

    dispatch(
      booksChanged({
        ...(ready && mergeDelivery({ sales, ledger }, ready, context)),
        fetched: waiting,
        shop: { ...shop, cursor: page.cursor, ...(!page.cursor && { since: page.startedAt, lastSyncAt: clock.now() }) },
      }),
    );
    dispatch(sessionChanged({ syncProgress: page.progress }));
  };

/** Resolves to a question that stops the sync, or null once it has finished. */
const fetchAllPages = (signal) => async (dispatch, getState, services) => {
  // A resumed sync ends at the moment it first began, so another follows it.
  let isResumed = Boolean(getState().shop.cursor);
  for (;;) {
    const { shop } = getState();
    const page = await fetchPage(shop, signal, services).catch((error) => {
      if (error.reason !== 'rejected' || !isResumed) throw error;
      return null;
    });
    if (signal.aborted) return null;

    if (page) {
      const currency = !shop.currency && payoutCurrencyOf(page);
      const wouldRelabel = currency && currency !== getState().settings.currency && selectHasAmounts(getState());
      if (wouldRelabel) return { reason: 'other_currency', currency };
      if (currency) dispatch(adoptPayoutCurrency(currency));
      dispatch(acceptPage(page));
      if (page.cursor) continue;
    } else {
      // The relay no longer knows the saved place, so this sync starts over.
      dispatch(booksChanged({ shop: { ...shop, cursor: null }, fetched: EMPTY_TABLES.fetched }));
    }
    if (!isResumed) return null;
    isResumed = false;
  }
};

const runSync =
  (signal) =>
  async (dispatch, _getState, { clock, flush }) => {
    dispatch(sessionChanged({ syncProgress: { done: 0, total: 0 }, shopProblem: null }));
    const shopProblem = await dispatch(fetchAllPages(signal)).catch(({ reason = 'unexpected', retryAfter }) => {
      if (signal.aborted) return null;
      if (reason !== 'unauthorized') return { reason, retryAt: retryAfter ? clock.now() + retryAfter * 1000 : null };
      dispatch(shopChanged({ state: 'expired' }));
      return null;
    });
    await flush();
    dispatch(sessionChanged({ syncProgress: null, shopProblem }));
  };

/** Starts a sync, or joins the one that is running. It never rejects: what went wrong is in `session.shopProblem`. */
export const syncShop =
  () =>
  async (dispatch, getState, { jobs, clock }) => {
    const { shop, session } = getState();
    const mustWait = session.shopProblem?.retryAt > clock.now();
    if (!jobs.sync && shop.state === 'connected' && !mustWait) {
      const controller = new AbortController();
      const finished = dispatch(runSync(controller.signal)).finally(() => (jobs.sync = null));
      jobs.sync = { controller, finished };
    }
    await jobs.sync?.finished;
  };

/** Resolves once no sync can touch the books or the tokens any more. */
export const stopSync =
  () =>
  async (_dispatch, _getState, { jobs }) => {
    jobs.sync?.controller.abort();
    await jobs.sync?.finished;
  };
