import { receiptOf, statusOf } from '../../domain/receipt';

export const SOURCE_BADGES = {
  shop: { label: 'Shop', icon: 'storefront', tone: 'info' },
  manual: { label: 'Manual', icon: 'hand-left', tone: 'brand' },
};

export function refundBadge(sale) {
  if (statusOf(sale) === 'cancelled')
    return { label: sale.shippedAt ? 'Refunded' : 'Canceled', icon: 'close-circle', tone: 'loss' };
  return !sale.locked && receiptOf(sale).refund > 0
    ? { label: 'Partly refunded', icon: 'return-down-back', tone: 'warn' }
    : null;
}

export function shippingBadge({ source, status, shipBy }, today, format) {
  if (source !== 'shop') return null;
  if (status === 'shipped') return { label: 'Shipped', icon: 'checkmark-circle', tone: 'gain' };
  if (!shipBy) return { label: 'No ship date', icon: 'time', tone: 'muted' };
  return shipBy < today
    ? { label: `Overdue since ${format.day(shipBy)}`, icon: 'warning', tone: 'loss' }
    : { label: `Ship by ${format.day(shipBy)}`, icon: 'time', tone: 'warn' };
}

/** The first thing that a sale still needs from the seller, or from Etsy. */
export function attentionBadge(sale) {
  const { costUnknown, feesPending, labelUnknown, returnUnknown } = receiptOf(sale);
  const needs = [
    [costUnknown, 'Needs a cost'],
    [feesPending, 'Fees not posted yet'],
    [labelUnknown, 'Needs a label'],
    [returnUnknown, 'Did it come back?'],
    [sale.lines.some((line) => line.unsettled), 'Check variation'],
  ];
  const label = needs.find(([applies]) => applies)?.[1];
  return label && !sale.locked ? { label, icon: 'alert-circle', tone: 'warn' } : null;
}
