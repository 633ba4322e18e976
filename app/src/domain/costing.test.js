import { catalogOf, part, product, spoolType } from '../../../test/fakes/records';
import { contains, costOfUnits, EMPTY_PRODUCT, unitOf } from './costing';

const catalog = catalogOf({
  spoolTypes: [spoolType(), ...[2499, 2000, 3000].map((price) => spoolType({ id: price, pricePerSpool: price }))],
  parts: [part({ packSize: 1000, packPrice: 400 })],
  products: [product(), product({ id: 'clips', type: 'stocked' }), { ...EMPTY_PRODUCT, id: 'bare' }],
});
const costOf = (fields, qty) => costOfUnits(unitOf({ ...EMPTY_PRODUCT, ...fields }, catalog), qty);
const grams = (spoolTypeId, weight) => ({ spoolTypeId, grams: weight });

test('filament is priced by the gram and rounded once', () => {
  expect(costOf({ recipe: [grams(2499, 500)] })).toBe(1250);
  expect(costOf({ recipe: [grams(2499, 160)] })).toBe(400);
  expect(costOf({ recipe: [grams(2000, 100), grams(3000, 10)] })).toBe(230);
});

test('a hundred parts from a pack of 1,000 at 4.00 cost 0.40', () => {
  expect(costOf({ parts: [{ partId: 'magnet', qty: 100 }] })).toBe(40);
  expect(costOf({ parts: [{ partId: 'magnet', qty: 1 }] }, 100)).toBe(40);
});

test('a product with nothing entered has no cost, and one with a typed 0 costs 0', () => {
  expect([costOf({ printMinutes: 60 }), costOf({ packagingCost: 0 })]).toEqual([null, 0]);
});

test('a machine rate is one more part of the cost', () => {
  expect(unitOf(product(), { ...catalog, machineRate: 25 }).cost).toEqual({
    filament: 350,
    packaging: 100,
    labor: 200,
    machine: 200,
  });
});

describe('a bundle', () => {
  const bundleOf = (...ids) => ({
    ...EMPTY_PRODUCT,
    id: 'set',
    type: 'bundle',
    packagingCost: 80,
    components: ids.map((productId) => ({ productId, qty: 2 })),
  });

  test('costs its components and its packaging, and applies each one’s own stock rule', () => {
    const unit = unitOf(bundleOf('fox', 'clips'), catalog);
    expect(costOfUnits(unit)).toBe(4 * 650 + 80);
    expect(unit).toMatchObject({
      printMinutes: 1920,
      uses: [
        { itemId: 'teal', amount: 280 },
        { itemId: 'clips', amount: 2 },
      ],
    });
  });

  test('has no cost while a component has none', () => {
    expect(unitOf(bundleOf('fox', 'bare'), catalog)).toMatchObject({ cost: null, printMinutes: null });
  });

  test('is found inside another at any depth', () => {
    const nested = { ...catalog, products: [...catalog.products, bundleOf('fox')] };
    const outer = { ...bundleOf('set'), id: 'outer' };
    expect(['set', 'fox', 'teal', 'clips'].map((id) => contains(outer, id, nested))).toEqual([true, true, true, false]);
  });
});
