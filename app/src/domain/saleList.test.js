import { catalogOf, manualSales, NOW, product, TODAY } from '../../../test/fakes/records';
import { mostRecentFirst, salesByDay } from './saleList';

const products = [
  product(),
  product({ id: 'owl', name: 'Crème Owl', recipe: [], packagingCost: null, laborCost: null }),
  product({ id: 'unsold' }),
  product({ id: 'new', createdAt: NOW + 1 }),
];
const sales = manualSales(
  [{ day: '2026-11-02', productId: 'owl' }, { day: '2026-12-24' }, { day: TODAY, productId: 'owl' }],
  catalogOf({ products }),
);
const daysFor = (options) => salesByDay(sales, { wanted: 10, ...options }).days.map(({ day }) => day);

test('products come by when they were last sold or added', () => {
  expect(mostRecentFirst(products, sales).map(({ id }) => id)).toEqual(['new', 'owl', 'fox', 'unsold']);
});

test('sales are found by search, filter and dates, newest first, and only as far as is wanted', () => {
  expect(daysFor({ query: 'OWL creme' })).toEqual([TODAY, '2026-11-02']);
  expect(daysFor({ filter: 'needsCost', to: '2026-12-31' })).toEqual(['2026-11-02']);
  expect(salesByDay(sales, { wanted: 1 })).toMatchObject({ hasMore: true, days: [{ day: TODAY }] });
});
