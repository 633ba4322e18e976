// Shops written as Etsy would, synced through the real relay, and audited against their own ledger.
import fc from 'fast-check';
import Papa from 'papaparse';
import { entryCost, kindOf } from '../../app/src/domain/entryKinds';
import { sum } from '../../app/src/domain/money';
import { allRecords, recordsIn } from '../../app/src/domain/monthly';
import { itemsBehind, MEMO_LINES } from '../../app/src/domain/profitAndLoss';
import { receiptOf } from '../../app/src/domain/receipt';
import { profitAndLossCsv } from '../../app/src/domain/spreadsheets';
import { selectFormat } from '../../app/src/store/selectors/basics';
import { selectAllReports, selectThisMonthReport, selectTwelveMonths } from '../../app/src/store/selectors/finances';
import { startBackend } from '../../dev/backend';
import { createShopBuilder } from '../../dev/etsy/shopBuilder';
import { openNodeApp } from '../../dev/nodeApp';
import { DAY, HOUR, NOW } from '../fakes/records';

const cents = (most) => fc.oneof(fc.constant(0), fc.nat(most));
const anyOrder = fc.record({
  daysAgo: fc.integer({ min: 1, max: 70 }),
  lines: fc.array(
    fc.record({
      listingId: fc.integer({ min: 1, max: 3 }),
      title: fc.constant('Vase'),
      price: fc.integer({ min: 400, max: 9000 }),
      qty: fc.integer({ min: 1, max: 3 }),
    }),
    { minLength: 1, maxLength: 3 },
  ),
  shipping: cents(900),
  discount: cents(300),
  giftWrap: cents(400),
  tax: cents(700),
  offsiteAds: fc.boolean(),
  label: fc.option(fc.nat(900)),
  refund: fc.constantFrom(null, null, 'all', 99),
});
const anyCharge = fc.record({
  type: fc.constantFrom('prolist', 'listing', 'DISBURSE2', 'shipping_labels', 'tier_2_subscription', 'BRAND_NEW'),
  daysAgo: fc.nat(70),
  amount: fc.integer({ min: -5000, max: -1 }),
});
const anyShop = fc.record({
  settings: fc.constantFrom(
    {},
    { currency: 'EUR', feeTaxRate: 0.19 },
    { payoutCurrency: 'EUR', rate: 0.8731, feeTaxRate: 0.2 },
  ),
  orders: fc.array(anyOrder, { minLength: 1, maxLength: 14, size: 'max' }),
  charges: fc.array(anyCharge, { maxLength: 8 }),
});

async function sync({ settings, orders, charges }) {
  const builder = createShopBuilder(settings);
  for (const { daysAgo, label, refund, ...details } of orders) {
    const at = NOW - daysAgo * DAY;
    const receipt = builder.order({ at, ...details });
    if (label !== null) builder.ship(receipt, { at: at + HOUR, label });
    if (refund) builder.refund(receipt, { at: NOW - HOUR, amount: refund === 'all' ? undefined : refund });
  }
  for (const { type, daysAgo, amount } of charges) builder.charge(type, { at: NOW - daysAgo * DAY - 2 * HOUR, amount });
  const backend = await startBackend({ shop: builder.data, now: () => NOW });
  const { store, connect } = await openNodeApp({ backend, shop: builder.data, now: () => NOW });
  await connect().finally(backend.close);
  return { state: store.getState(), rows: builder.data.ledgerEntries };
}

test('every ledger entry is accounted for exactly once, and Home, Finances and the export agree', async () => {
  await fc.assert(
    fc.asyncProperty(anyShop, async (shop) => {
      const { state, rows } = await sync(shop);
      const stored = [...allRecords(state.sales).flatMap(({ entries }) => entries), ...allRecords(state.ledger)];
      expect(stored.map(({ id }) => id).sort()).toEqual(rows.map((row) => String(row.entry_id)).sort());

      for (const { month, net, lines } of selectAllReports(state)) {
        const [sales, loose] = [recordsIn(state.sales, month), recordsIn(state.ledger, month)];
        const inLedger = sum([...sales.flatMap(({ entries }) => entries), ...loose], ({ amount }) => amount);
        const passedOnOrders = sum(
          sales.map(receiptOf).filter(({ passesThrough }) => passesThrough),
          (receipt) => receipt.shippingCharged - receipt.labelCost,
        );
        const looseLabels = sum(
          loose.filter((entry) => kindOf(entry).group === 'label'),
          entryCost,
        );
        const paidByBuyers = looseLabels + lines.find(({ key }) => key === 'unassignedLabels').amount;
        const keptOut = itemsBehind(
          state,
          month,
          MEMO_LINES.find(({ key }) => key === 'outsideProfit'),
        ).total;
        expect(net + passedOnOrders - paidByBuyers + keptOut).toBe(inLedger);
        expect(sum(lines, (line) => itemsBehind(state, month, line).total)).toBe(net);
      }

      const onHome = selectThisMonthReport(state).net;
      const exported = Papa.parse(
        profitAndLossCsv(selectAllReports(state), selectFormat(state), { itemized: true }).trim(),
        { header: true },
      ).data;
      expect([
        selectTwelveMonths(state, '2027-01').at(-1).net,
        Math.round(exported.at(-1)['Net profit'] * 100),
      ]).toEqual([onHome, onHome]);
    }),
    { numRuns: 25 },
  );
});
