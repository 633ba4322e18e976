// Profit per print hour is always total net over total hours, never an average of ratios.
import { remember } from './collections';
import { ratio, roundMoney, roundMoneyUp, sum } from './money';
import { lineSharesOf, receiptOf } from './receipt';
import { isCounted } from './totals';

export const FEWEST_HOURS_COMPARED = 5;

const AMOUNTS = ['qty', 'listed', 'paid', 'paidInShop', 'income', 'fees', 'cost', 'shipping', 'minutes', 'net'];

function addTo(products, id, name, amounts) {
  const row = products.get(id);
  if (!row) products.set(id, { ...amounts, id, name });
  else for (const key of AMOUNTS) row[key] += amounts[key];
}

const perHourOf = ({ net, minutes }) => ratio(net, minutes / 60);

function summarize(products, counts) {
  const rows = [...products.values()];
  const totals = { net: sum(rows, (row) => row.net), minutes: sum(rows, (row) => row.minutes) };
  return { products, ...counts, ...totals, hours: totals.minutes / 60, perHour: perHourOf(totals) };
}

/** What some sales earned for their printer time, in all and by product. `leftOut` counts those lacking a cost or time. */
export const earningsOf = remember((sales) => {
  const products = new Map();
  const counts = { leftOut: 0, ceilings: 0 };
  for (const sale of sales) {
    const shares = isCounted(sale) ? lineSharesOf(sale) : [];
    const known = shares.filter(({ cost, minutes }) => cost !== null && minutes !== null);
    const printed = known.filter(({ minutes }) => minutes > 0);
    if (known.length < sale.lines.length) counts.leftOut += 1;
    counts.lineLeftOut ??= shares.find((share) => !known.includes(share))?.line;
    if (printed.length > 0 && (receiptOf(sale).labelUnknown || receiptOf(sale).feesPending)) counts.ceilings += 1;
    for (const { line, listed, paid, revenue, refund, fees, cost, shipping, minutes, net } of printed) {
      const paidInShop = sale.source === 'shop' ? paid : 0;
      const amounts = {
        qty: line.qty,
        listed,
        paid,
        paidInShop,
        income: revenue - refund,
        fees,
        cost,
        shipping,
        minutes,
        net,
      };
      addTo(products, line.productId, line.unit.name, amounts);
    }
  }
  return summarize(products, counts);
});

export function combineEarnings(periods) {
  const products = new Map();
  for (const period of periods) for (const row of period.products.values()) addTo(products, row.id, row.name, row);
  return summarize(products, {
    leftOut: sum(periods, (period) => period.leftOut),
    lineLeftOut: periods.find((period) => period.lineLeftOut)?.lineLeftOut,
    ceilings: sum(periods, (period) => period.ceilings),
  });
}

export const isComparable = (earnings) => earnings.hours >= FEWEST_HOURS_COMPARED;

/** Rounds each value so that together they make `total`, moving those that rounding wronged most. */
function roundToTotal(values, total) {
  const rounded = values.map(roundMoney);
  const gap = total - sum(rounded);
  const wronged = (at) => (values[at] - rounded[at]) * Math.sign(gap);
  const order = values.map((_, at) => at).sort((a, b) => wronged(b) - wronged(a));
  // A reason that did not change must not be handed a cent.
  const moved = order.filter((at) => Math.abs(values[at]) > 1e-6);
  for (let step = 0; step < Math.abs(gap); step += 1) rounded[moved[step % moved.length] ?? 0] += Math.sign(gap);
  return rounded;
}

/**
 * Why profit per hour moved, largest reason first, adding up exactly to the change.
 * The mix comes first: the later quantities at the earlier figures per unit. Each figure then moves to its later value.
 */
export function reasonsForChange(before, after) {
  const rows = [...after.products.values()];
  const atEarlier = (key) =>
    sum(rows, (row) => {
      const earlier = before.products.get(row.id) ?? row;
      return (earlier[key] / earlier.qty) * row.qty;
    });
  const hours = atEarlier('minutes') / 60;
  const moved = (key) => (sum(rows, (row) => row[key]) - atEarlier(key)) / hours;

  const exact = {
    mix: atEarlier('net') / hours - before.perHour,
    prices: moved('income'),
    fees: -moved('fees'),
    cost: -moved('cost'),
    shipping: -moved('shipping'),
    time: after.perHour - after.net / hours,
  };
  const change = roundMoney(after.perHour) - roundMoney(before.perHour);
  const amounts = roundToTotal(Object.values(exact), change);
  const reasons = Object.keys(exact)
    .map((reason, at) => ({ reason, amount: amounts[at] }))
    .filter(({ amount }) => amount !== 0)
    .sort((a, b) => Math.abs(b.amount) - Math.abs(a.amount));
  return { change, reasons };
}

/** Compares the last two months, of those given oldest first, that had enough printing. Null without two. */
export function latestChange(months) {
  const [before, after] = months.filter(isComparable).slice(-2);
  return after ? { before, after, ...reasonsForChange(before, after) } : null;
}

/**
 * The price at which a product would earn the average, and the list price that leaves it after the usual discount.
 * Only the part of its sales that went through the shop pays the fee rate.
 */
export function breakEven(row, average, shopFeeRate) {
  const feeRate = shopFeeRate * (ratio(row.paidInShop, row.paid) ?? 0);
  if (feeRate >= 1) return null;
  const price = (row.paid + ((average * row.minutes) / 60 - row.net) / (1 - feeRate)) / row.qty;
  const shareAfterDiscount = ratio(row.paid, row.listed) || 1;
  return {
    price: roundMoneyUp(price),
    listPrice: roundMoneyUp(price / shareAfterDiscount),
    discount: 1 - shareAfterDiscount,
  };
}

/** Products, best earner first. A slow earner gets its break-even price, unless the average is itself a loss. */
export function rankProducts(earnings, shopFeeRate) {
  const average = earnings.perHour;
  return [...earnings.products.values()]
    .map((row) => {
      const perHour = perHourOf(row);
      const isSlow = average > 0 && roundMoney(perHour) < roundMoney(average);
      return {
        ...row,
        perHour,
        hours: row.minutes / 60,
        averagePaid: row.paid / row.qty,
        breakEven: isSlow ? breakEven(row, average, shopFeeRate) : null,
      };
    })
    .sort((a, b) => b.perHour - a.perHour);
}

/** One sale's printer time and what it earned for it, or the `untimedLine` that keeps these from being known. */
export function printTimeOf(sale) {
  const shares = lineSharesOf(sale);
  const untimedLine = shares.find(({ minutes }) => minutes === null)?.line;
  if (untimedLine) return { untimedLine };
  const minutes = sum(shares, (share) => share.minutes);
  return { minutes, perHour: perHourOf({ net: receiptOf(sale).net, minutes }) };
}
