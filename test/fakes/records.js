// Orders, entries and catalog items for tests. The defaults are the base order: one item at 20.00 that costs 6.50,
// with 5.00 of shipping paid by the buyer and 2.83 of fees.
import { EMPTY_PRODUCT } from '../../app/src/domain/costing';
import { momentOn } from '../../app/src/domain/dates';
import { manualSaleFrom } from '../../app/src/domain/manualSale';
import { allRecords, fileRecords } from '../../app/src/domain/monthly';
import { mergeDelivery } from '../../app/src/domain/orders';

export const TODAY = '2027-01-08';
export const NOW = momentOn(TODAY, 15);
export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;
const LONG_AGO = NOW - 900 * DAY;

export const spoolType = (fields) => ({
  id: 'teal',
  createdAt: LONG_AGO,
  color: 'Teal',
  material: 'PLA',
  brand: '',
  swatch: 'teal',
  netGrams: 1000,
  pricePerSpool: 2500,
  barcodes: [],
  ...fields,
});

export const part = (fields) => ({
  id: 'magnet',
  createdAt: LONG_AGO,
  name: 'Magnet',
  packSize: 100,
  packPrice: 1000,
  ...fields,
});

export const product = (fields) => ({
  ...EMPTY_PRODUCT,
  id: 'fox',
  createdAt: LONG_AGO,
  name: 'Desk Fox',
  listPrice: 2000,
  printMinutes: 480,
  recipe: [{ spoolTypeId: 'teal', grams: 140 }],
  packagingCost: 100,
  laborCost: 200,
  ...fields,
});

export const catalogOf = (tables) => ({
  products: [product()],
  spoolTypes: [spoolType()],
  parts: [],
  listings: [{ id: '900', productId: 'fox', variations: {} }],
  colors: [],
  machineRate: 0,
  ...tables,
});

export const order = ({ id = '1', at = NOW - DAY, lines = [{}], ...fields } = {}) => ({
  id,
  at,
  paidAt: at,
  shippedAt: null,
  shipBy: null,
  status: fields.shippedAt ? 'shipped' : 'pending',
  currency: 'USD',
  discount: 0,
  giftWrap: 0,
  shippingCharged: 500,
  grandTotal: 2500,
  lines: lines.map((line, index) => ({
    id: `${id}-${index}`,
    listingId: '900',
    title: 'Desk Fox, Low Poly Figurine',
    variations: [],
    digital: false,
    qty: 1,
    unitPrice: 2000,
    ...line,
  })),
  ...fields,
});

let lastEntryId = 1000;
export const entry = (kind, amount, fields) => ({
  id: String((lastEntryId += 1)),
  at: NOW - DAY,
  kind,
  type: kind,
  amount,
  currency: 'USD',
  ...fields,
});

/** Entries of the given { kind: amount }, each with the reference that Etsy gives that kind. */
export const entriesFor = ({ id, at, lines: [line] }, amounts, fields) =>
  Object.entries(amounts).map(([kind, amount]) => {
    const reference = {
      item_fee: { lineId: line.id },
      quantity_fee: { lineId: line.id },
      relisting_fee: { listingId: line.listingId },
    }[kind];
    return entry(kind, amount, { at, ...(reference ?? { receiptId: id }), ...fields });
  });

export const BASE_LEDGER = {
  payment: 2500,
  item_fee: -130,
  shipping_fee: -33,
  processing_fee: -100,
  relisting_fee: -20,
};
export const FREE_SHIPPING_LEDGER = { payment: 2000, item_fee: -130, processing_fee: -85, relisting_fee: -20 };
export const CANCELLATION = { refund: -2500, item_fee: 130, shipping_fee: 33, processing_fee: 100 };

/** A delivery of orders that each have the base order's entries. */
export const withBaseFees = (orders) => ({ orders, entries: orders.flatMap((each) => entriesFor(each, BASE_LEDGER)) });

export const NO_BOOKS = { sales: {}, ledger: {}, movements: {}, expenses: [] };

export const merge = (books, { orders = [], entries = [] }, context) => ({
  ...books,
  ...mergeDelivery(books, { orders, entries }, { catalog: catalogOf(), currency: 'USD', opensAll: true, ...context }),
});

export const booksOf = (delivery, context) => merge(NO_BOOKS, delivery, context);

export const saleOf = (one, entries, context) => allRecords(booksOf({ orders: [one], entries }, context).sales)[0];

/** A sales table from [{ day, productId?, qty?, unitPrice? }]. */
export const manualSales = (rows, catalog = catalogOf()) =>
  fileRecords(
    {},
    {
      saved: rows.map(({ day, ...item }, index) =>
        manualSaleFrom(
          { id: `manual-${index}`, day, items: [{ productId: 'fox', qty: 1, unitPrice: 2000, ...item }] },
          { catalog, now: NOW },
        ),
      ),
    },
  );
