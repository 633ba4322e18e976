// What to print: first for orders that are waiting, then for the shelf. `stock` is forecast.js's Map.
import { remember } from './collections';
import { materialsOf } from './costing';
import { sum } from './money';
import { byTime, monthsIn } from './monthly';
import { lineMinutes, statusOf } from './receipt';
import { amountText, claimsOf, isPart, isSpool, itemName } from './stock';

export const WEEKS_TO_COVER = 4;
const NOISE = 1e-6;

const goodsOf = (sale) => sale.lines.filter((line) => !line.digital);
const pendingIn = remember((sales) => sales.filter((sale) => statusOf(sale) === 'pending' && goodsOf(sale).length > 0));

const NO_DATE = '9999';
const byShipDate = (a, b) => {
  const [first, second] = [a.shipBy ?? NO_DATE, b.shipBy ?? NO_DATE];
  return first === second ? byTime(a, b) : first < second ? -1 : 1;
};

export const unshippedOrders = (sales) =>
  monthsIn(sales)
    .flatMap((month) => pendingIn(sales[month]))
    .sort(byShipDate);

function readinessOf(sale, shortages) {
  if (goodsOf(sale).some((line) => !line.unit)) return 'unlinked';
  if (shortages.some(({ item }) => isSpool(item))) return 'short_filament';
  if (shortages.some(({ item }) => isPart(item))) return 'short_parts';
  if (shortages.length > 0) return 'short_stock';
  return goodsOf(sale).some((line) => line.unit.uses.length === 0) ? 'no_recipe' : 'ready';
}

/** Unshipped orders claim stock by ship date. Levels already have every claim taken off, so those are put back first. */
export function pendingOrders(sales, stock, today) {
  const orders = unshippedOrders(sales).map((sale) => ({
    sale,
    claims: claimsOf(sale).filter(({ itemId }) => stock.has(itemId)),
  }));
  const onShelf = new Map();
  for (const { itemId, amount } of orders.flatMap(({ claims }) => claims)) {
    onShelf.set(itemId, (onShelf.get(itemId) ?? stock.get(itemId).level) + amount);
  }

  const rows = orders.map(({ sale, claims }) => {
    const shortages = [];
    let alreadyPrinted = 0;
    for (const { itemId, amount } of claims) {
      const { item } = stock.get(itemId);
      const covered = Math.min(amount, Math.max(onShelf.get(itemId), 0));
      onShelf.set(itemId, onShelf.get(itemId) - amount);
      if (amount - covered > NOISE) shortages.push({ item, amount: amount - covered });
      alreadyPrinted += covered * (item.printMinutes ?? 0);
    }
    const times = goodsOf(sale).map(lineMinutes);
    return {
      sale,
      shortages,
      readiness: readinessOf(sale, shortages),
      isOverdue: Boolean(sale.shipBy) && sale.shipBy < today,
      minutes: times.includes(null) ? null : Math.max(0, sum(times) - alreadyPrinted),
    };
  });

  const count = (test) => rows.filter(test).length;
  return {
    rows,
    minutes: sum(rows, (row) => row.minutes ?? 0),
    untimed: count((row) => row.minutes === null),
    overdue: count((row) => row.isOverdue),
    ready: count((row) => row.readiness === 'ready'),
  };
}

/** What is missing to print `qty` of a product: [{ item, amount }]. */
function missingFor(product, qty, stock) {
  return claimsOf({ lines: [{ qty, unit: { uses: materialsOf(product) } }] })
    .filter(({ itemId }) => stock.has(itemId))
    .map(({ itemId, amount }) => ({
      item: stock.get(itemId).item,
      amount: amount - Math.max(stock.get(itemId).level, 0),
    }))
    .filter(({ amount }) => amount > NOISE);
}

/** Stocked products, least cover first, each with the batch that would cover four weeks. */
export function printNext(stock) {
  const cover = ({ weeksLeft, level }) => weeksLeft ?? (level < 0 ? 0 : Number.MAX_VALUE);
  return [...stock.values()]
    .filter(({ item }) => item.type === 'stocked')
    .sort((a, b) => cover(a) - cover(b) || b.weeklyUsage - a.weeklyUsage)
    .map((row) => {
      const qty = Math.max(0, Math.ceil(row.weeklyUsage * WEEKS_TO_COVER - row.level - NOISE));
      const minutes = row.item.printMinutes === null ? null : row.item.printMinutes * qty;
      return { ...row, qty, minutes, missing: missingFor(row.item, qty, stock) };
    });
}

export const shortageText = (shortages, format) =>
  shortages.map(({ item, amount }) => `${itemName(item)}: ${amountText(item, amount, format)} short`).join('\n');
