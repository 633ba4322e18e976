// What data from outside must look like before it may touch the books: a page from the relay, or a backup.
import * as v from 'valibot';
import { COST_PARTS } from './costing';
import { NUMBER_STYLES } from './format';

const text = v.string();
const amount = v.pipe(v.number(), v.finite());
const whole = v.pipe(v.number(), v.safeInteger());
const positive = v.pipe(amount, v.gtValue(0));
const [money, moment] = [whole, whole];
const day = v.pipe(text, v.isoDate());
const currency = v.pipe(text, v.regex(/^[A-Z]{3}$/));
const { array, boolean, nullable, object, optional, picklist, record } = v;

const status = picklist(['pending', 'shipped', 'cancelled']);
const variations = array(object({ name: text, value: text }));

const entry = {
  id: text,
  at: moment,
  kind: text,
  type: text,
  amount: money,
  ...Object.fromEntries(
    ['receiptId', 'lineId', 'listingId', 'labelId', 'parentId'].map((name) => [name, optional(text)]),
  ),
};

const line = { id: text, qty: whole, unitPrice: money };
const orderLine = { ...line, listingId: nullable(text), title: text, variations, digital: boolean() };
const sold = { id: text, at: moment, status, shippingCharged: money };
const order = {
  ...sold,
  paidAt: moment,
  shippedAt: nullable(moment),
  discount: money,
  giftWrap: money,
  grandTotal: money,
};
const linesOf = (fields) => v.pipe(array(object(fields)), v.nonEmpty());

export const tokensShape = object({ accessToken: text, refreshToken: text });
export const signInShape = object({ tokens: tokensShape, shop: object({ id: text, name: text }) });

export const pageShape = object({
  orders: array(object({ ...order, shipBy: nullable(moment), currency, lines: linesOf(orderLine) })),
  entries: array(object({ ...entry, currency })),
  cursor: nullable(text),
  startedAt: moment,
  completeFrom: nullable(moment),
  progress: object({ done: whole, total: whole }),
});

const changes = array(object({ itemId: text, amount }));
const unit = object({
  name: text,
  printMinutes: nullable(amount),
  cost: nullable(record(picklist(Object.keys(COST_PARTS)), amount)),
  uses: changes,
});

const storedEntry = { ...entry, currency: optional(currency) };
const kept = {
  day,
  entries: array(object(storedEntry)),
  label: optional(object({ id: optional(text), amount: optional(money) })),
};
const sale = v.variant('source', [
  object({ source: v.literal('manual'), ...sold, ...kept, lines: linesOf({ ...line, productId: text, unit }) }),
  object({
    source: v.literal('shop'),
    ...order,
    ...kept,
    shipBy: nullable(day),
    currency: optional(currency),
    locked: optional(boolean()),
    goodsReturned: optional(boolean()),
    lines: linesOf({ ...orderLine, productId: nullable(text), unit: nullable(unit) }),
  }),
]);

const byMonth = (shape) =>
  v.pipe(
    record(text, v.pipe(array(shape), v.nonEmpty())),
    v.check((table) =>
      Object.entries(table).every(([month, rows]) => rows.every((row) => row.day.slice(0, 7) === month)),
    ),
  );

const item = { id: text, createdAt: moment, deleted: optional(boolean()), lowStockWeeks: optional(amount) };

export const booksShape = object({
  settings: object({
    currency,
    numberStyle: nullable(picklist(Object.keys(NUMBER_STYLES))),
    appearance: picklist(['system', 'light', 'dark']),
    ownFees: nullable(object({ rate: amount, fixed: money })),
    alerts: object({ dailySummary: boolean(), mondayRecap: boolean(), lowStock: boolean() }),
    newPrinter: object({ price: nullable(money), hoursPerDay: nullable(positive) }),
  }),
  catalog: object({
    products: array(
      object({
        ...item,
        name: text,
        type: picklist(['made_to_order', 'stocked', 'bundle']),
        ...Object.fromEntries(
          ['listPrice', 'printMinutes', 'packagingCost', 'laborCost', 'partsCost'].map((name) => [
            name,
            nullable(whole),
          ]),
        ),
        recipe: array(object({ spoolTypeId: text, grams: amount })),
        parts: array(object({ partId: text, qty: whole })),
        components: array(object({ productId: text, qty: whole })),
      }),
    ),
    spoolTypes: array(
      object({
        ...item,
        material: text,
        color: text,
        brand: text,
        swatch: text,
        netGrams: positive,
        pricePerSpool: money,
        barcodes: array(text),
      }),
    ),
    parts: array(object({ ...item, name: text, packSize: positive, packPrice: money })),
    listings: array(
      object({
        id: text,
        productId: text,
        variations: record(text, object({ productId: optional(text), spoolTypeId: optional(text) })),
      }),
    ),
    colors: array(object({ id: text, spoolTypeId: text })),
    machineRate: money,
  }),
  sales: byMonth(sale),
  ledger: byMonth(object({ ...storedEntry, day })),
  movements: byMonth(
    v.variant('kind', [
      object({ kind: picklist(['added', 'recounted']), id: text, at: moment, day, changes }),
      object({ kind: v.literal('printed'), id: text, at: moment, day, changes, name: text, qty: whole }),
      object({ kind: v.literal('failed'), id: text, at: moment, day, changes, name: text, qty: whole, cost: money }),
    ]),
  ),
  printers: array(object({ id: text, name: text, hoursPerDay: positive, activeFrom: day, retiredOn: nullable(day) })),
  expenses: array(object({ id: text, name: text, amount: money, day, monthly: boolean(), endedOn: nullable(day) })),
  shop: object({
    id: nullable(text),
    name: nullable(text),
    currency: nullable(currency),
    cursor: nullable(text),
    ...Object.fromEntries(['from', 'since', 'lastSyncAt'].map((name) => [name, nullable(moment)])),
  }),
  fetched: v.pick(pageShape, ['orders', 'entries']),
});
