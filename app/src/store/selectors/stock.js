import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { isLow, stockOf } from '../../domain/forecast';
import { allows } from '../../domain/plan';
import { pendingOrders, printNext, unshippedOrders } from '../../domain/printQueue';
import { findItem, historyOf, shelfOf, stockLog } from '../../domain/stock';
import { selectCatalog, selectSales, selectToday } from './basics';

const selectMovements = (state) => state.movements;

let lastCount;

export const selectStock = createSelector(
  [selectCatalog, selectSales, selectMovements, selectToday],
  (catalog, sales, movements, today) => {
    const books = { catalog, sales, movements };
    lastCount = { books, today, stock: stockOf(books, today, lastCount) };
    return lastCount.stock;
  },
);

/** Most urgent first. */
export const selectLowStock = createSelector(
  [selectStock, (state) => allows(state.entitlement, 'forecast')],
  (stock, hasForecast) =>
    [...stock.values()]
      .filter((row) => isLow(row, hasForecast))
      .sort((a, b) => (hasForecast && a.weeksLeft - b.weeksLeft) || a.level - b.level),
);

export const selectItemHistory = createSelector(
  [(state, id) => findItem(state.catalog, id), selectSales, selectMovements],
  (item, sales, movements) => {
    const runs = stockLog({ sales, movements })(item.id);
    return { events: historyOf(item, runs), ...shelfOf(item, runs) };
  },
  { argsMemoize: lruMemoize, memoize: lruMemoize },
);

export const selectOrdersToShip = createSelector([selectSales], (sales) => unshippedOrders(sales).length);
export const selectPendingOrders = createSelector([selectSales, selectStock, selectToday], pendingOrders);
export const selectPrintNext = createSelector([selectStock], printNext);
