import { addDays } from './dates';
import { OFFSITE_ADS_RATE } from './feeDefaults';
import { ratio, roundMoney, roundMoneyUp, sum } from './money';
import { recordsBetween } from './monthly';
import { roundGrams } from './numbers';
import { receiptOf } from './receipt';
import { isCounted } from './totals';

export const LEARNING_DAYS = 90;
export const IN_PERSON = { source: 'in_person', rate: 0, fixed: 0 };

const paidOn = (receipts) => sum(receipts, (receipt) => receipt.revenue + receipt.shippingCharged);

/** The fee rate of the last 90 days' orders that were not refunded, or null with none. */
export function learnFees(sales, today, fixed) {
  const receipts = recordsBetween(sales, addDays(today, 1 - LEARNING_DAYS), today)
    .filter((sale) => sale.source === 'shop' && sale.status !== 'cancelled' && isCounted(sale))
    .map(receiptOf)
    .filter((receipt) => receipt.refunded === 0 && !receipt.feesPending);
  const paid = paidOn(receipts);
  if (paid === 0) return null;

  const offsiteFees = sum(receipts, (receipt) => receipt.fees.offsite_ads);
  return {
    orders: receipts.length,
    rate: Math.max(0, sum(receipts, (receipt) => receipt.feeTotal) - fixed * receipts.length) / paid,
    offsiteShare: offsiteFees / paid,
    offsiteRate: ratio(offsiteFees, paidOn(receipts.filter((receipt) => receipt.fees.offsite_ads > 0))),
  };
}

/** The fees to price with: the seller's own, else the ledger's, else the region's. */
export function feesToUse({ override, learned, defaults }) {
  const offsiteRate = (learned?.offsiteRate ?? OFFSITE_ADS_RATE) * (1 + defaults.tax);
  if (override) return { ...defaults, ...override, source: 'own', offsiteShare: 0, offsiteRate };
  return { ...defaults, offsiteShare: 0, ...learned, source: learned ? 'ledger' : 'defaults', offsiteRate };
}

/** Where a price goes. The label is a cost only when shipping is free. */
export function outcomeAt(price, { cost, fees, shippingCharged = 0, labelCost = 0 }) {
  const paid = price + shippingCharged;
  const label = shippingCharged > 0 ? 0 : labelCost;
  const feeTotal = roundMoney(fees.rate * paid + fees.fixed);
  const kept = price - feeTotal - cost - label;
  // The learned rate already holds an average order's share of Offsite Ads, which must not be taken twice.
  const offsiteFee = Math.min(fees.offsiteRate * paid, fees.offsiteCap) - fees.offsiteShare * paid;
  return {
    price,
    cost,
    label,
    feeTotal,
    kept,
    margin: ratio(kept, price),
    keptWithOffsiteAds: fees.offsiteRate ? kept - roundMoney(offsiteFee) : null,
  };
}

/** The outcome of the lowest price that earns the margin, or null when no price can. */
export function suggestPrice({ margin, ...sale }) {
  const { cost, fees, shippingCharged = 0, labelCost = 0 } = sale;
  const shareLeft = Math.round((1 - fees.rate - margin) * 1e12) / 1e12;
  if (shareLeft <= 0) return null;
  const toCover = cost + fees.fixed + (shippingCharged > 0 ? fees.rate * shippingCharged : labelCost);
  return outcomeAt(roundMoneyUp(toCover / shareLeft), sale);
}

/** Weights in the same proportions that come to `grams`. */
export const scaledTo = (grams, weights) => weights.map((weight) => roundGrams((weight * grams) / sum(weights)));

/** One item's share of a plate. The colors are scaled to the weight that the seller confirmed. */
export function dividePlate({ minutes, grams, colors = [] }, items) {
  return {
    minutes: minutes === null ? null : Math.max(1, Math.round(minutes / items)),
    grams: grams === null ? null : roundGrams(grams / items),
    colors: grams === null ? [] : scaledTo(grams / items, colors),
  };
}
