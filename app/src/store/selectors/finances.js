import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { addMonths, monthsEnding } from '../../domain/dates';
import { firstMonthOf, itemsBehind, monthReport, totalOfReports } from '../../domain/profitAndLoss';
import { selectSales, selectThisMonth } from './basics';

const selectBooks = createSelector(
  [selectSales, (state) => state.ledger, (state) => state.movements, (state) => state.expenses],
  (sales, ledger, movements, expenses) => ({ sales, ledger, movements, expenses }),
);

// The chart, the year's total and the month in view ask for the same months.
const reportOf = weakMapMemoize(monthReport);

const selectMonth = (_state, month) => month;

export const selectMonthReport = createSelector([selectBooks, selectMonth], reportOf);
export const selectThisMonthReport = (state) => selectMonthReport(state, selectThisMonth(state));
export const selectFirstMonth = createSelector([selectBooks, selectThisMonth], firstMonthOf);
export const selectItemsBehind = createSelector(
  [selectBooks, selectMonth, (_state, _month, line) => line],
  itemsBehind,
);

export const selectTwelveMonths = createSelector([selectBooks, selectMonth], (books, last) =>
  monthsEnding(last, 12).map((month) => reportOf(books, month)),
);

export const selectYearTotal = createSelector(
  [selectBooks, selectThisMonth, (_state, year) => year],
  (books, thisMonth, year) =>
    totalOfReports(
      monthsEnding(`${year}-12`, 12)
        .filter((month) => month <= thisMonth)
        .map((month) => reportOf(books, month)),
    ),
);

export function selectAllReports(state) {
  const reports = [];
  for (let month = selectFirstMonth(state); month <= selectThisMonth(state); month = addMonths(month, 1)) {
    reports.push(selectMonthReport(state, month));
  }
  return reports;
}

/** Running monthly expenses first, then the newest. */
export const selectExpenses = createSelector([(state) => state.expenses], (expenses) => {
  const isRunning = ({ monthly, endedOn }) => monthly && !endedOn;
  return [...expenses].sort((a, b) => isRunning(b) - isRunning(a) || b.day.localeCompare(a.day));
});
