// The seller's records. The rules in domain/ work out each new table, and one action swaps in all that changed, so a
// change that spans tables is saved whole or not at all, and no draft is ever made of 30,000 sales.
import { combineSlices, createAction } from '@reduxjs/toolkit';
import { alertsSlice } from './slices/alerts';
import { entitlementSlice } from './slices/entitlement';
import { sessionSlice } from './slices/session';
import { settingsSlice } from './slices/settings';
import { shopSlice } from './slices/shop';

export const booksChanged = createAction('books/changed');

export const EMPTY_TABLES = {
  catalog: { products: [], spoolTypes: [], parts: [], listings: [], colors: [], machineRate: 0 },
  sales: {},
  ledger: {},
  movements: {},
  printers: [],
  expenses: [],
  /** What an unfinished sync has fetched and may not show yet. */
  fetched: { orders: [], entries: [] },
  /** { at, books }: what the last restore replaced, earlier restores included, until it is undone or let go. */
  beforeRestore: null,
};

const holders = Object.entries(EMPTY_TABLES).map(([name, empty]) => [name, (table = empty) => table]);
const slices = combineSlices(
  settingsSlice,
  shopSlice,
  entitlementSlice,
  alertsSlice,
  sessionSlice,
  Object.fromEntries(holders),
);

export const rootReducer = (state, action) =>
  booksChanged.match(action) ? { ...state, ...action.payload } : slices(state, action);

/** The state of a new install. */
export function newInstall({ region, today }) {
  const state = rootReducer(undefined, { type: 'books/opened' });
  return {
    ...state,
    settings: { ...state.settings, currency: region.currency },
    session: { ...state.session, region, today },
  };
}
