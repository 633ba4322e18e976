import { catalogOf, NOW, order, product, saleOf, spoolType, TODAY } from '../../../test/fakes/records';
import { EMPTY_PRODUCT } from './costing';
import { manualSaleFrom } from './manualSale';
import { receiptOf } from './receipt';
import { correctSale, drawsOn, fillSale, lineName } from './saleLines';

const dearer = catalogOf({ products: [product({ laborCost: 900, name: 'Renamed' })] });
const costIn = (sale) => receiptOf(sale).costs[0];

test.each([
  ['linking its listing', catalogOf({ listings: [] })],
  ['costing its product', catalogOf({ products: [{ ...EMPTY_PRODUCT, id: 'fox' }] })],
])('%s fills in a past line, once', (_, before) => {
  const sale = saleOf(order(), [], { catalog: before });
  const filled = fillSale(sale, catalogOf());
  expect([costIn(sale), costIn(filled)]).toEqual([null, 650]);
  expect(fillSale(filled, dearer)).toBe(filled);
});

test('a costed sale changes only when the seller asks to correct it', () => {
  const sale = saleOf(order(), []);
  expect(costIn(correctSale(sale, dearer, drawsOn('fox')))).toBe(1350);
  expect(correctSale(sale, dearer, drawsOn('another'))).toBe(sale);
});

test('a correction keeps the machine rate and the stock rule of its day', () => {
  const sale = saleOf(order(), []);
  const corrected = correctSale(
    sale,
    catalogOf({ machineRate: 25, products: [product({ type: 'stocked', packagingCost: 110 })] }),
    drawsOn('fox'),
  );
  expect([costIn(corrected), corrected.lines[0].unit.uses]).toEqual([660, sale.lines[0].unit.uses]);
});

test('a download costs and uses nothing, whatever it is linked to', () => {
  const sale = saleOf(order({ lines: [{ digital: true }] }), []);
  expect([costIn(sale), sale.lines[0].unit.uses]).toEqual([0, []]);
});

test('a print time added later is filled in, and the frozen cost stays', () => {
  const sale = saleOf(order(), [], { catalog: catalogOf({ products: [product({ printMinutes: null })] }) });
  const filled = fillSale(sale, dearer);
  expect([filled.lines[0].unit.printMinutes, costIn(filled)]).toEqual([480, 650]);
});

describe('a variation', () => {
  const sale = saleOf(order({ lines: [{ variations: [{ name: 'Finish', value: ' GOLD' }] }] }), []);
  const tables = {
    spoolTypes: [spoolType(), spoolType({ id: 'gold', pricePerSpool: 5000 })],
    products: [product(), product({ id: 'large', laborCost: 500 })],
  };
  const settled = (settlement) =>
    fillSale(
      sale,
      catalogOf({ ...tables, listings: [{ id: '900', productId: 'fox', variations: { 'finish: gold': settlement } }] }),
    );

  test('is costed as the product, and flagged, until it is settled', () => {
    expect([costIn(sale), sale.lines[0].unsettled]).toEqual([650, true]);
  });

  test.each([
    ['no difference', {}, 650],
    ['another product', { productId: 'large' }, 950],
    ['another spool', { spoolTypeId: 'gold' }, 1000],
  ])('can be %s', (_, settlement, cost) => {
    expect([costIn(settled(settlement)), settled(settlement).lines[0].unsettled]).toEqual([cost, undefined]);
  });

  test('changes only the filament when it is settled as a color, and nothing when its listing is relinked', () => {
    const later = { ...tables, products: [product({ laborCost: 900 }), tables.products[1]] };
    const linkedTo = (productId, variations) =>
      fillSale(sale, catalogOf({ ...later, listings: [{ id: '900', productId, variations }] }));
    expect([
      costIn(linkedTo('fox', { 'finish: gold': { spoolTypeId: 'gold' } })),
      costIn(linkedTo('large', {})),
    ]).toEqual([1000, 650]);
  });

  test('that is a color is remembered for the whole shop', () => {
    const [line] = fillSale(
      sale,
      catalogOf({ ...tables, colors: [{ id: 'finish: gold', spoolTypeId: 'gold' }] }),
    ).lines;
    expect(line.unit.uses).toEqual([{ itemId: 'gold', amount: 140 }]);
  });
});

test('editing a manual sale keeps its frozen cost unless its product changes', () => {
  const typed = (productId, qty) => ({ id: 'm', day: TODAY, items: [{ productId, qty, unitPrice: 2000 }] });
  const stored = manualSaleFrom(typed('fox', 1), { catalog: catalogOf(), now: NOW });
  const catalog = { ...dearer, products: [...dearer.products, product({ id: 'owl', laborCost: 0 })] };
  expect(costIn(manualSaleFrom(typed('fox', 2), { stored, catalog, now: NOW }))).toBe(1300);
  expect(costIn(manualSaleFrom(typed('owl', 1), { stored, catalog, now: NOW }))).toBe(450);
});

test('a deleted product’s sales keep the name that they were sold under', () => {
  const [line] = saleOf(order(), []).lines;
  expect(lineName(line, catalogOf({ products: [product({ name: 'Renamed', deleted: true })] }))).toBe(
    'Desk Fox (deleted)',
  );
});
