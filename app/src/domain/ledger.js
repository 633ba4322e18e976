// Traces ledger entries to orders. The result depends only on what is stored, never on the order that it arrived in.
import { groupBy } from './collections';
import { entryCost, kindOf } from './entryKinds';
import { sum } from './money';
import { byTime } from './monthly';

export const SAME_MOMENT = 2000;
// Orders for one listing can be paid together, and their renewals then follow in a row.
const RENEWAL_QUEUE = 60 * 60 * 1000;
const PAYMENT_KINDS = new Set(['payment', 'processing_fee', 'refund']);
const SHOP_WIDE = new Set(['ads', 'transfer', 'listing_fee', 'subscription', 'shop_credit', 'chargeback', 'unknown']);

const labelKey = (entry) => entry.labelId ?? entry.id;

/** Whether an entry points at one order by its id. */
export const namesAnOrder = (entry) => Boolean(entry.receiptId ?? entry.lineId) && !SHOP_WIDE.has(entry.kind);

/** A look-up from an entry to the order that it names. */
export function namedOrderFinder(orders) {
  const byId = new Map();
  const byLine = new Map();
  for (const order of orders) {
    byId.set(order.id, order);
    for (const line of order.lines) byLine.set(line.id, order);
  }
  return (entry) => (namesAnOrder(entry) ? (byId.get(entry.receiptId) ?? byLine.get(entry.lineId)) : undefined);
}

/** How many of a list, sorted by `at`, come no later than a moment. */
function countUpTo(sorted, moment) {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sorted[middle].at <= moment) low = middle + 1;
    else high = middle;
  }
  return low;
}

const around = (sorted, moment) =>
  sorted.slice(countUpTo(sorted, moment - SAME_MOMENT - 1), countUpTo(sorted, moment + SAME_MOMENT));

/** A renewal goes to the listing's latest sale before it, one renewal a line. */
function claimSale(sold, renewal) {
  const latest = countUpTo(sold, renewal.at + SAME_MOMENT) - 1;
  for (let at = latest; at >= 0 && (at === latest || renewal.at - sold[at].at <= RENEWAL_QUEUE); at -= 1) {
    if (sold[at].renewed) continue;
    sold[at].renewed = true;
    return sold[at].order;
  }
  return undefined;
}

function nearestRefund(refunds, credit) {
  const distance = (refund) => Math.abs(refund.at - credit.at);
  return refunds.filter(({ order }) => order.at <= credit.at).sort((a, b) => distance(a) - distance(b))[0]?.order;
}

function traceRelistings(entries, orders, refunds, owners) {
  const perLine = (order, at) => order.lines.map(({ id, listingId }) => ({ id, listingId, at, order, renewed: false }));
  const byListing = (events) => groupBy(events.sort(byTime), (event) => event.listingId);
  const sold = byListing(orders.flatMap((order) => perLine(order, order.paidAt)));
  const refunded = byListing(refunds.flatMap(({ order, at }) => perLine(order, at)));

  for (const entry of entries.filter(({ listingId }) => listingId).sort(byTime)) {
    const order =
      entry.amount < 0
        ? claimSale(sold.get(entry.listingId) ?? [], entry)
        : nearestRefund(refunded.get(entry.listingId) ?? [], entry);
    owners.set(entry.id, order);
  }
}

/** No id ties a label to its order. Only the seller's choice does, or being alone together in the same 2 seconds. */
function traceLabels(entries, orders, owners) {
  const labels = entries.filter(({ kind, amount }) => kind === 'label' && amount < 0).sort(byTime);
  const shipments = orders
    .filter((order) => order.shippedAt)
    .map((order) => ({ id: order.id, at: order.shippedAt, order }))
    .sort(byTime);

  const orderByLabel = new Map();
  for (const label of labels) {
    const [shipment, rival] = around(shipments, label.at);
    const isOnlyMatch = shipment && !rival && around(labels, shipment.at).length === 1;
    if (isOnlyMatch && !shipment.order.label) orderByLabel.set(labelKey(label), shipment.order);
  }
  for (const order of orders) if (order.label?.id) orderByLabel.set(order.label.id, order);
  for (const entry of entries) owners.set(entry.id, orderByLabel.get(labelKey(entry)));
}

/** Etsy can fail to say whose a payment or refund is. It is then the one order that other entries of that moment name. */
function tracePayments(entries, byOrder, owners) {
  if (entries.length === 0) return;
  const named = [...byOrder].flatMap(([order, own]) => own.map(({ id, at }) => ({ id, at, order }))).sort(byTime);
  for (const entry of entries) {
    const [order, rival] = new Set(around(named, entry.at).map((neighbor) => neighbor.order));
    if (!rival) owners.set(entry.id, order);
  }
}

/** Sorts entries into { byOrder: Map(order → entries), loose: entries that belong to no order }. */
export function traceEntries(orders, entries) {
  const findNamed = namedOrderFinder(orders);
  const taxedIds = new Set();
  for (const entry of entries) if (entry.parentId) taxedIds.add(entry.parentId);

  const byOrder = new Map(orders.map((order) => [order, []]));
  const owners = new Map();
  const [unnamed, refunds] = [[], []];
  for (const entry of entries) {
    const order = findNamed(entry);
    (byOrder.get(order) ?? unnamed).push(entry);
    if (order && taxedIds.has(entry.id)) owners.set(entry.id, order);
    if (order && entry.kind === 'refund') refunds.push({ order, at: entry.at });
  }

  const payments = unnamed.filter((entry) => PAYMENT_KINDS.has(entry.kind) && !namesAnOrder(entry));
  tracePayments(payments, byOrder, owners);
  for (const { id, kind, at } of payments)
    if (kind === 'refund' && owners.get(id)) refunds.push({ order: owners.get(id), at });
  traceRelistings(
    unnamed.filter(({ kind }) => kind === 'relisting_fee'),
    orders,
    refunds,
    owners,
  );
  traceLabels(
    unnamed.filter((entry) => kindOf(entry).group === 'label'),
    orders,
    owners,
  );
  // Tax follows the fee that it is on. Charges go first, since a credit's parent can be the tax that it returns.
  const taxes = unnamed.filter(({ kind }) => kind === 'fee_tax').sort((a, b) => a.amount - b.amount);
  for (const tax of taxes) owners.set(tax.id, owners.get(tax.parentId));

  const loose = [];
  for (const entry of unnamed) (byOrder.get(owners.get(entry.id)) ?? loose).push(entry);
  return { byOrder, loose };
}

/** The labels among some entries, each with its insurance, corrections and refunds, nearest to a moment first. */
export function labelsNear(entries, moment) {
  const labelEntries = entries.filter((entry) => kindOf(entry).group === 'label');
  return [...groupBy(labelEntries, labelKey)]
    .filter(([, group]) => group.some(({ kind }) => kind === 'label'))
    .map(([id, group]) => ({ id, at: group.find(({ kind }) => kind === 'label').at, cost: sum(group, entryCost) }))
    .sort((a, b) => Math.abs(a.at - moment) - Math.abs(b.at - moment));
}
