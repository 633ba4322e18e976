// Stock is a log. The seller's movements are stored; "sold" and "restored" are read off the sales themselves, so no
// sync or edit can apply one twice. A spool type is counted in grams, and a part or stocked product in pieces.
import { groupBy, indexById, matcherFor, remember } from './collections';
import { filamentCost, materialsOf, partCost, spoolName } from './costing';
import { roundMoney, sum } from './money';
import { differingRecords, monthsIn } from './monthly';
import { roundGrams } from './numbers';
import { goodsCameBack, statusOf } from './receipt';

export const DEFAULT_LOW_STOCK_WEEKS = 2;

/** What a sale takes from stock, as [{ itemId, amount }], one row an item. */
export function claimsOf(sale) {
  const claims = [];
  for (const { unit, qty } of sale.lines) {
    for (const { itemId, amount } of unit?.uses ?? []) {
      const claim = claims.find((each) => each.itemId === itemId);
      if (claim) claim.amount += amount * qty;
      else claims.push({ itemId, amount: amount * qty });
    }
  }
  return claims;
}

// `effectiveAt` is when the shelf itself changed. An order that has not shipped is still ahead of any recount.
function saleEvents(sale) {
  const status = statusOf(sale);
  const refundedAt = () => sale.entries.findLast(({ kind }) => kind === 'refund')?.at ?? sale.at;
  const leftAt =
    status === 'pending' ? Infinity : (sale.shippedAt ?? (status === 'cancelled' ? refundedAt() : sale.at));
  const sold = claimsOf(sale).map(({ itemId, amount }) => ({
    kind: 'sold',
    itemId,
    amount: -amount,
    at: sale.at,
    effectiveAt: leftAt,
    source: sale,
  }));
  if (!goodsCameBack(sale, status)) return sold;

  const at = refundedAt();
  const effectiveAt = Math.max(at, leftAt);
  return [...sold, ...sold.map((event) => ({ ...event, kind: 'restored', amount: -event.amount, at, effectiveAt }))];
}

const movementEvents = (source) =>
  source.changes.map(({ itemId, amount }) => ({
    kind: source.kind,
    itemId,
    amount,
    at: source.at,
    effectiveAt: source.at,
    source,
  }));

const byItem = (eventsOf) => remember((records) => groupBy(records.flatMap(eventsOf), (event) => event.itemId));
const saleEventsByItem = byItem(remember(saleEvents));
const movementEventsByItem = byItem(movementEvents);

/** For each item, its events in runs of one month each. Runs that did not change keep their identity. */
export function stockLog({ sales, movements }) {
  const months = [
    ...monthsIn(movements).map((month) => movementEventsByItem(movements[month])),
    ...monthsIn(sales).map((month) => saleEventsByItem(sales[month])),
  ];
  return (itemId) => months.map((month) => month.get(itemId)).filter(Boolean);
}

/** The ids of the items whose events differ between two states of the books. */
export function itemsTouched(before, after) {
  const sales = differingRecords(before.sales, after.sales);
  const changes = [
    ...sales.flatMap(claimsOf),
    ...sales.flatMap(({ lines }) => lines.map(({ productId }) => ({ itemId: productId }))),
    ...differingRecords(before.movements, after.movements).flatMap((movement) => movement.changes),
  ];
  return new Set(changes.map(({ itemId }) => itemId));
}

const summaryOf = remember((run) => ({
  total: sum(run, (event) => event.amount),
  first: run.reduce((least, event) => Math.min(least, event.effectiveAt), Infinity),
  last: run.reduce((most, event) => Math.max(most, event.effectiveAt), 0),
  recount: run.findLast(({ kind }) => kind === 'recounted'),
}));

/** The last recount, or the item's creation. Nothing before it changes today's stock. */
const baselineOf = (item, runs) =>
  runs.map((run) => summaryOf(run).recount).findLast(Boolean) ?? { amount: 0, at: item.createdAt - 1 };

/** What is on hand once unshipped orders have taken theirs. Negative is a shortfall. */
export function levelOf(item, runs) {
  const baseline = baselineOf(item, runs);
  const sinceBaseline = (run) => {
    const { total, first, last } = summaryOf(run);
    if (first > baseline.at) return total;
    return last > baseline.at ? sum(run, (event) => (event.effectiveAt > baseline.at ? event.amount : 0)) : 0;
  };
  return roundGrams(baseline.amount + sum(runs, sinceBaseline));
}

/** What unshipped orders have `reserved`, and what a count of the shelf should therefore find. */
export function shelfOf(item, runs) {
  const reserved = roundGrams(-sum(runs.flat(), (event) => (event.effectiveAt === Infinity ? event.amount : 0)));
  return { reserved, onShelf: Math.max(0, roundGrams(levelOf(item, runs) + reserved)) };
}

/** An item's events, the latest to touch the shelf first. Those that `count` add up to its level. */
export function historyOf(item, runs) {
  const baseline = baselineOf(item, runs);
  return runs
    .flat()
    .sort((a, b) => a.effectiveAt - b.effectiveAt || a.at - b.at)
    .reverse()
    .map((event) => ({ ...event, counts: event === baseline || event.effectiveAt > baseline.at }));
}

/** Grams as spools. The count includes the open one. */
export function spoolsIn(grams, netGrams) {
  const sealed = Math.max(0, Math.floor(grams / netGrams));
  const openGrams = roundGrams(Math.max(0, grams - sealed * netGrams));
  return {
    count: sealed + Number(openGrams > 0),
    sealed,
    openGrams,
    fullness: openGrams / netGrams || Math.min(sealed, 1),
  };
}

export const gramsIn = ({ sealed, openGrams }, netGrams) => sealed * netGrams + openGrams;
export const piecesIn = (packs, part) => packs * part.packSize;

export const isSpool = (item) => 'netGrams' in item;
export const isPart = (item) => 'packSize' in item;
export const itemName = (item) => (isSpool(item) ? spoolName(item) : item.name);
export const itemLabel = (item) => `${itemName(item)}${item.deleted ? ' (deleted)' : ''}`;
export const amountText = (item, amount, format) => (isSpool(item) ? format.grams(amount) : format.number(amount));

export function itemsMatching(items, query) {
  const matches = matcherFor(query);
  return items.filter((item) => matches(`${itemName(item)} ${item.brand ?? ''}`));
}

export const findItem = (catalog, id) =>
  indexById(catalog.spoolTypes).get(id) ?? indexById(catalog.parts).get(id) ?? indexById(catalog.products).get(id);

/** What one press of a stepper changes: a spool, or what is left of the last one, or a piece. */
export function stepOf(item, level, direction) {
  const size = isSpool(item) ? item.netGrams : 1;
  return direction > 0 ? size : -Math.min(size, Math.max(level, 0));
}

/** Correcting a spool's net weight keeps its count, and the grams already used from the open one. */
export const resizeOf = (level, before, after) =>
  Math.max(spoolsIn(level, before).count * (after - before), -Math.max(level, 0));

const using = (materials, share) =>
  materials.map(({ itemId, amount }) => ({ itemId, amount: roundGrams(-amount * share) }));

export const batchMovement = (product, qty) => ({
  kind: 'printed',
  name: product.name,
  qty,
  changes: [{ itemId: product.id, amount: qty }, ...using(materialsOf(product), qty)],
});

/** A failed print uses filament by how far it got, and its parts only if they were lost too. */
export function failedMovement({ product, qty, progress, lostParts }, catalog) {
  const changes = [
    ...using(materialsOf({ ...product, parts: [] }), qty * progress),
    ...using(materialsOf({ parts: lostParts ? product.parts : [], recipe: [] }), qty),
  ];
  const costOf = ({ itemId, amount }) => {
    const item = findItem(catalog, itemId);
    return (isSpool(item) ? filamentCost : partCost)(item, -amount);
  };
  return { kind: 'failed', name: product.name, qty, cost: roundMoney(sum(changes, costOf)), changes };
}

/** The products that a spool type, part or product goes into. */
export const productsUsing = (catalog, id) =>
  catalog.products.filter(
    (product) =>
      !product.deleted &&
      (materialsOf(product).some(({ itemId }) => itemId === id) ||
        product.components.some(({ productId }) => productId === id)),
  );
