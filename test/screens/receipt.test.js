import {
  BASE_LEDGER,
  CANCELLATION,
  catalogOf,
  entriesFor,
  entry,
  FREE_SHIPPING_LEDGER,
  HOUR,
  manualSales,
  NOW,
  order,
  spoolType,
  TODAY,
  withBaseFees,
} from '../fakes/records';
import { dontSee, field, openApp, see, tap, type } from '../support/phone';

const books = { catalog: catalogOf() };
const shippedAt = NOW - HOUR;

test('an unknown cost is fixed from the receipt, by making a product with a new spool type', async () => {
  await openApp({ delivery: withBaseFees([order()]) });
  see('January net profit, at most', '1 sale has no cost yet');
  await tap('Desk Fox', 'Link a product', 'Create a product from it', 'Choose a spool');
  await type({ Color: 'Teal', 'Price per spool': '24,99' });
  await tap('Save spool type');
  expect(field('List price')).toHaveDisplayValue('20.00');
  await type({ Weight: '160' });
  see('Costs $4.00');
  await tap('Save product');
  see('$13.17');
  dontSee(/at most/);
});

test('a fee unfolds to its ledger entry, a cost to its parts, and Pro sees the profit per hour', async () => {
  const delivery = withBaseFees([order()]);
  await openApp({ books, delivery, plan: 'pro' });
  await tap('Desk Fox', 'Payment processing', '1 × Desk Fox');
  see(
    `Jan 7 · ledger entry ${delivery.entries[3].id}`,
    /share of the whole payment/,
    'Filament',
    '−$3.50',
    '$1.33 / hour',
  );
});

test('a label from a bulk purchase is picked, or one bought elsewhere typed', async () => {
  const shipped = order({ shippingCharged: 0, shippedAt });
  const labels = [-400, -725].map((amount) => entry('label', amount, { at: shippedAt }));
  await openApp({
    books,
    delivery: { orders: [shipped], entries: [...entriesFor(shipped, FREE_SHIPPING_LEDGER), ...labels] },
  });
  await tap('Desk Fox', 'Add the label cost', /\$4\.00$/);
  see('$7.15');
  await tap('Change the label');
  await type({ 'Label bought elsewhere': '12' });
  await tap('Use this amount');
  see('−$0.85', /^Net loss/);
});

test('an order refunded after shipping asks whether the goods came back', async () => {
  const refunded = order({ status: 'cancelled', shippedAt });
  const entries = [
    ...entriesFor(refunded, BASE_LEDGER),
    ...entriesFor(refunded, CANCELLATION),
    entry('label', -460, { at: shippedAt }),
  ];
  await openApp({ books, delivery: { orders: [refunded], entries } });
  await tap('Desk Fox');
  see('−$4.80');
  await tap('It didn’t come back');
  see('−$11.30');
});

test('a color is settled from the list of listings', async () => {
  const catalog = catalogOf({
    spoolTypes: [spoolType(), spoolType({ id: 'gold', color: 'Gold', pricePerSpool: 5000 })],
  });
  await openApp({
    books: { catalog },
    delivery: withBaseFees([order({ lines: [{ variations: [{ name: 'Color', value: 'Gold' }] }] })]),
  });
  await tap('Link 1 listing', 'Color: Gold', 'A color', 'Gold PLA', 'See what you kept');
  see('$7.17');
});

test('a manual sale is edited, and deleted with Undo', async () => {
  await openApp({ books: { ...books, sales: manualSales([{ day: TODAY }]) } });
  await tap('Desk Fox', 'Edit', 'Plus', 'Save');
  see('$27.00');
  await tap('Delete');
  see('No sales yet');
  await tap('Undo');
  see('+$27.00');
});

test('a quick sale can have more items, and shipping', async () => {
  await openApp({ books });
  await tap('Sale, add', 'Desk Fox', 'Another item', 'Desk Fox', 'Date and shipping');
  await type({ 'Shipping cost': '4' });
  await tap('Save · $40.00');
  see('Desk Fox × 2', '+$23.00');
});

test('a refused refresh shows the reconnect banner, which reconnects', async () => {
  const { syncClient } = await openApp({ books, delivery: withBaseFees([order()]) });
  syncClient.failure = 401;
  await tap('Synced');
  syncClient.failure = null;
  await tap('Reconnect');
  dontSee('Reconnect your shop');
  see(/^Synced/, '$10.67');
});
