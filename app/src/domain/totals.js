import { remember } from './collections';
import { FEE_GROUPS } from './entryKinds';
import { ratio } from './money';
import { receiptOf, UNKNOWNS } from './receipt';

/** Whether a sale's amounts may be shown and added. */
export const isCounted = (sale) => !sale.locked && !receiptOf(sale).rateUnknown;

/** The sum of some sales' receipts, with a count of each thing that is not known. Every total is made here. */
export const totalsOf = remember((sales) => {
  const fees = Object.fromEntries(FEE_GROUPS.map((group) => [group, 0]));
  const amounts = {
    revenue: 0,
    refund: 0,
    goodsCost: 0,
    shippingCost: 0,
    net: 0,
    shippingDifference: 0,
    shippingWithoutLabel: 0,
  };
  const counts = {
    count: 0,
    orders: 0,
    locked: 0,
    rateUnknown: 0,
    ...Object.fromEntries(UNKNOWNS.map((flag) => [flag, 0])),
  };

  for (const sale of sales) {
    if (sale.source === 'shop') counts.orders += 1;
    if (!isCounted(sale)) {
      counts[sale.locked ? 'locked' : 'rateUnknown'] += 1;
      continue;
    }
    const receipt = receiptOf(sale);
    counts.count += 1;
    if (receipt.isCeiling) for (const flag of UNKNOWNS) counts[flag] += Number(receipt[flag]);
    amounts.revenue += receipt.revenue;
    amounts.refund += receipt.refund;
    amounts.goodsCost += receipt.goodsCost;
    amounts.shippingCost += receipt.shippingCost;
    amounts.net += receipt.net;
    amounts.shippingDifference += receipt.shippingDifference ?? 0;
    if (sale.source === 'shop' && receipt.passesThrough && receipt.labelCost === null) {
      amounts.shippingWithoutLabel += receipt.shippingCharged;
    }
    for (const group of FEE_GROUPS) fees[group] += receipt.fees[group];
  }

  const isCeiling = UNKNOWNS.some((flag) => counts[flag] > 0);
  return { ...amounts, ...counts, fees, isCeiling, margin: ratio(amounts.net, amounts.revenue) };
});

/** What keeps a total from being exact, each with the Sales filter that lists those sales. */
export function gapsIn(totals, format) {
  const gaps = [
    ['needsCost', totals.costUnknown, 'sale has no cost yet', 'sales have no cost yet'],
    ['needsLabel', totals.labelUnknown, 'order has no label cost', 'orders have no label cost'],
    ['toCheck', totals.returnUnknown, 'refund: did the goods come back?', 'refunds: did the goods come back?'],
    [
      'awaitingEtsy',
      totals.refundPending,
      'canceled order has no refund posted yet',
      'canceled orders have no refund posted yet',
    ],
    ['awaitingEtsy', totals.feesPending, 'order has no fees posted yet', 'orders have no fees posted yet'],
    [
      'awaitingEtsy',
      totals.rateUnknown,
      'order in another currency is left out',
      'orders in another currency are left out',
    ],
  ];
  return gaps.filter(([, count]) => count > 0).map(([filter, ...words]) => ({ filter, text: format.count(...words) }));
}

export const openOrdersText = ({ orders, locked }, format) =>
  `${format.number(orders - locked)} of ${format.count(orders, 'order')}`;

/** "Kept $28.72", with whatever that leaves out. */
export function keptText(totals, format) {
  const { count, locked, rateUnknown, net, isCeiling } = totals;
  const parts = [
    count > 0 && `Kept ${format.profit(net, isCeiling)}`,
    locked > 0 && `${format.number(locked)} locked`,
    rateUnknown > 0 && `${format.number(rateUnknown)} not converted`,
  ];
  return parts.filter(Boolean).join(' · ') || 'No sales';
}
