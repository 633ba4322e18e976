// Long tables are kept by month: { 'YYYY-MM': [record, …] }, each month oldest first. A record has `id`, `at` and `day`.
// A change leaves every other month and record identical, which is what keeps totals cached and writes small.
import { monthOf } from './dates';
import { sum } from './money';

const NO_RECORDS = Object.freeze([]);

export const byTime = (a, b) => a.at - b.at || (a.id < b.id ? -1 : Number(a.id > b.id));

export const monthsIn = (table) => Object.keys(table).sort();
export const recordsIn = (table, month) => table[month] ?? NO_RECORDS;
export const allRecords = (table) => [].concat(...monthsIn(table).map((month) => table[month]));
export const countRecords = (table) => sum(Object.values(table), (records) => records.length);

/** The records from one day to another, both included. */
export const recordsBetween = (table, firstDay, lastDay) =>
  monthsIn(table)
    .filter((month) => month >= monthOf(firstDay) && month <= monthOf(lastDay))
    .flatMap((month) => table[month].filter(({ day }) => day >= firstDay && day <= lastDay));

export function findRecord(table, id) {
  for (const month of monthsIn(table).reverse()) {
    const found = table[month].find((record) => record.id === id);
    if (found) return found;
  }
  return undefined;
}

/** Passes each record through `change`, which returns it, a new one for the same moment, or null to drop it. */
export function changeRecords(table, change) {
  let next = table;
  for (const [month, records] of Object.entries(table)) {
    const changed = records.map((record) => change(record));
    if (changed.every((record, index) => record === records[index])) continue;
    next = { ...next, [month]: changed.filter(Boolean) };
    if (next[month].length === 0) delete next[month];
  }
  return next;
}

/** Takes out the `removed` records, then files the `saved` ones, each replacing its namesake in its own month. */
export function fileRecords(table, { saved = [], removed = [] }) {
  const leaving = new Set([...saved, ...removed].map(({ id }) => id));
  const months = new Set([...saved, ...removed].map(({ day }) => monthOf(day)));
  if (months.size === 0) return table;

  const next = { ...table };
  for (const month of months) next[month] = recordsIn(table, month).filter(({ id }) => !leaving.has(id));
  for (const record of saved) next[monthOf(record.day)].push(record);
  for (const month of months) {
    if (next[month].length === 0) delete next[month];
    else next[month].sort(byTime);
  }
  return next;
}

/** The records that are in only one of two tables. */
export function differingRecords(before, after) {
  const onlyIn = (table, other) =>
    Object.keys(table).flatMap((month) => {
      if (table[month] === other[month]) return [];
      const shared = new Set(other[month]);
      return table[month].filter((record) => !shared.has(record));
    });
  return onlyIn(before, after).concat(onlyIn(after, before));
}
