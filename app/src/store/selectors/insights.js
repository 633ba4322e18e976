import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { checkPrinters, withAddedPrinters } from '../../domain/capacity';
import { dayOf, monthsEnding } from '../../domain/dates';
import { differingRecords, fileRecords, recordsBetween, recordsIn } from '../../domain/monthly';
import { combineEarnings, earningsOf, latestChange, rankProducts } from '../../domain/profitPerHour';
import { selectSales, selectThisMonth, selectToday } from './basics';
import { selectShopFees } from './pricing';

export const selectThisMonthEarnings = (state) => earningsOf(recordsIn(state.sales, selectThisMonth(state)));

/** The last twelve months, oldest first. */
export const selectMonthlyEarnings = createSelector([selectSales, selectThisMonth], (sales, thisMonth) =>
  monthsEnding(thisMonth, 12).map((month) => ({ month, ...earningsOf(recordsIn(sales, month)) })),
);

export const selectChangeUpTo = createSelector([selectMonthlyEarnings, (_state, month) => month], (months, last) =>
  latestChange(months.filter(({ month }) => month <= last)),
);

export const selectProductRanking = createSelector(
  [selectMonthlyEarnings, (_state, monthCount) => monthCount, (state) => selectShopFees(state).rate],
  (months, monthCount, feeRate) => {
    const earnings = combineEarnings(months.slice(-monthCount));
    return { earnings, rows: rankProducts(earnings, feeRate) };
  },
);

const selectSyncedFrom = ({ shop }) => shop.since && dayOf(shop.from);

// The check ends yesterday, so a sale logged today leaves this table, and the check, as they were.
const selectSalesBeforeToday = createSelector(
  [selectSales, selectToday],
  (sales, today) => fileRecords(sales, { removed: recordsBetween(sales, today, today) }),
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: (before, after) => differingRecords(before, after).length === 0 },
  },
);

const selectCapacity = createSelector(
  [selectSalesBeforeToday, (state) => state.printers, selectToday, selectSyncedFrom],
  (sales, printers, today, syncedFrom) => checkPrinters({ sales, printers, today, syncedFrom }),
);

/** The one result behind the check's screen and its note, with `count` printers added. */
export const selectPrinterCheck = createSelector(
  [
    selectCapacity,
    (state) => state.settings.newPrinter,
    (state) => state.printers.at(-1)?.hoursPerDay,
    (_state, count) => count,
  ],
  (check, { price, hoursPerDay }, newestPrinterHours, count) =>
    withAddedPrinters(check, { count, price, hoursPerDay: hoursPerDay ?? newestPrinterHours }),
);
