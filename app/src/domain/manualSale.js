import { dayOf, momentOn } from './dates';
import { sum } from './money';
import { freezeLine } from './saleLines';

const NOON = 12;

/** A sale from what the seller typed. Editing keeps each line's frozen cost unless its product changes. */
export function manualSaleFrom({ id, day, items, shippingCharged, shippingCost }, { stored, catalog, now }) {
  const newMoment = day === dayOf(now) ? now : momentOn(day, NOON);
  return {
    id,
    source: 'manual',
    status: 'shipped',
    at: stored?.day === day ? stored.at : newMoment,
    day,
    shippingCharged: shippingCharged ?? 0,
    ...(Number.isFinite(shippingCost) && { label: { amount: shippingCost } }),
    lines: items.map(({ productId, qty, unitPrice }, index) => {
      const line = { id: `${id}/${index}`, productId, qty, unitPrice };
      const frozen = stored?.lines.find((each) => each.productId === productId);
      return frozen ? { ...frozen, ...line } : freezeLine(line, catalog);
    }),
    entries: [],
  };
}

/** What the items being typed come to, or null while a price is missing. */
export const totalOfItems = (items) =>
  items.every(({ unitPrice }) => Number.isFinite(unitPrice))
    ? sum(items, ({ qty, unitPrice }) => qty * unitPrice)
    : null;
