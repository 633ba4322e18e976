// The working that a receipt shows under its figures.
import { groupBy } from './collections';
import { COST_PARTS, costOfUnits } from './costing';
import { entryCost, entryName, ENTRY_KIND_NAMES, FEE_GROUPS, kindOf } from './entryKinds';
import { allocate, roundMoney, sum } from './money';
import { shortLineName } from './saleLines';

export const entriesIn = (sale, group) => sale.entries.filter((entry) => kindOf(entry).group === group);

/** Every fee and credit under a plain name: [{ key, name, amount, entries }], charges first. */
export function feeStack(sale, catalog) {
  const lineOf = (entry) => entry.kind === 'item_fee' && sale.lines.find(({ id }) => id === entry.lineId);
  const nameOf = (entry) => {
    const line = sale.lines.length > 1 && lineOf(entry);
    const name = line ? `${entryName(entry)} · ${shortLineName(line, catalog)}` : entryName(entry);
    return entry.amount > 0 ? `Credit · ${name}` : name;
  };
  const rank = (entry) => ENTRY_KIND_NAMES.indexOf(entry.kind) + (entry.amount > 0 ? ENTRY_KIND_NAMES.length : 0);
  const fees = sale.entries
    .filter((entry) => FEE_GROUPS.includes(kindOf(entry).group))
    .sort((a, b) => rank(a) - rank(b));

  return [...groupBy(fees, (entry) => `${nameOf(entry)} ${lineOf(entry)?.id}`)].map(([key, entries]) => ({
    key,
    name: entries.length > 1 ? `${nameOf(entries[0])} (${entries.length} entries)` : nameOf(entries[0]),
    amount: 0 - sum(entries, entryCost),
    entries,
  }));
}

/** The parts of what `qty` units cost, [{ name, amount }], with the odd cents placed so that they add up. */
export function costParts(unit, qty = 1) {
  const parts = Object.entries(unit?.cost ?? {});
  if (parts.length === 0) return [];
  const amounts = allocate(
    costOfUnits(unit, qty),
    parts.map(([, amount]) => amount),
  );
  return parts.map(([part], at) => ({ name: COST_PARTS[part], amount: amounts[at] }));
}

/**
 * Where the money went: [{ key, amount, share }], for { refund, fees, cost, label, kept }.
 * Shares are of the revenue, and make exactly 100% unless there was a loss.
 */
export function moneySplit(revenue, { kept, ...spent }) {
  if (revenue <= 0) return [];
  const parts = Object.entries(spent).filter(([, amount]) => amount > 0);
  // What was kept is rounded by itself, to agree with the margin beside it.
  const keptPercent = roundMoney((kept / revenue) * 100);
  const percents = allocate(
    100 - keptPercent,
    parts.map(([, amount]) => amount),
  );
  return parts
    .map(([key, amount], at) => ({ key, amount, share: percents[at] / 100 }))
    .concat(kept > 0 ? { key: 'kept', amount: kept, share: keptPercent / 100 } : []);
}
