import { createSelector } from '@reduxjs/toolkit';
import { daysEnding } from '../../domain/dates';
import { labelsNear } from '../../domain/ledger';
import { allRecords, findRecord, recordsBetween } from '../../domain/monthly';
import { totalsOf } from '../../domain/totals';
import { selectSales, selectToday } from './basics';

export const selectSale = createSelector([selectSales, (_state, id) => id], findRecord);

export const selectHasSales = (state) => Object.keys(state.sales).length > 0;

export const selectLastSevenDays = createSelector([selectSales, selectToday], (allSales, today) => {
  const days = daysEnding(today, 7);
  const sales = recordsBetween(allSales, days[0], today).reverse();
  return { sales, days: days.map((day) => ({ day, ...totalsOf(sales.filter((sale) => sale.day === day)) })) };
});

export const selectTotalsBetween = createSelector(
  [selectSales, (_state, from) => from, (_state, _from, to) => to],
  (sales, from, to) => totalsOf(recordsBetween(sales, from, to)),
);

/** The labels that a sale could have had: its own and the unassigned ones bought since, nearest its shipping first. */
export const selectLabelChoices = createSelector([(state) => state.ledger, (_state, sale) => sale], (ledger, sale) =>
  labelsNear([...sale.entries, ...allRecords(ledger).filter(({ at }) => at >= sale.at)], sale.shippedAt ?? sale.at),
);
