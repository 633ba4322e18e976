import Papa from 'papaparse';
import {
  booksOf,
  catalogOf,
  HOUR,
  manualSales,
  NOW,
  order,
  product,
  TODAY,
  withBaseFees,
} from '../../../test/fakes/records';
import { createFormat } from './format';
import { monthReport } from './profitAndLoss';
import { profitAndLossCsv, salesCsv } from './spreadsheets';

const us = createFormat({});
const german = createFormat({ numberStyle: '1.234,56', currency: 'EUR' });
const rowsOf = (csv, delimiter = ',') => Papa.parse(csv, { header: true, delimiter, skipEmptyLines: true }).data;
const shop = (orders, context) => ({ ...booksOf(withBaseFees(orders), context), catalog: catalogOf() });

test('a sale is one row with its fees and costs', () => {
  expect(rowsOf(salesCsv(shop([order()]), us))).toMatchObject([
    {
      Date: '2027-01-07',
      Order: '1',
      Items: 'Desk Fox',
      Revenue: '20.00',
      'Transaction fees': '1.63',
      'Cost of goods': '6.50',
      'Net profit': '10.67',
      Label: '',
      Note: '',
    },
  ]);
});

test('a German spreadsheet gets semicolons, decimal commas, and a mark that the file is UTF-8', () => {
  const csv = salesCsv({ sales: manualSales([{ day: TODAY, unitPrice: 100 }]), catalog: catalogOf() }, german);
  expect(csv.startsWith('\ufeffDate;Source;')).toBe(true);
  expect(rowsOf(csv, ';')[0]).toMatchObject({ Currency: 'EUR', 'Net profit': '-5,50' });
});

test.each(['=SUM(A1)', '+1+1', '-2+3', '@cmd', ' =1', '=1\n2'])('a product called %j stays text', (name) => {
  const catalog = catalogOf({ products: [product({ name })] });
  expect(rowsOf(salesCsv({ sales: manualSales([{ day: TODAY }], catalog), catalog }, us))[0].Items).toBe(`'${name}`);
});

test('an unknown cost is empty and noted, not 0', () => {
  expect(
    rowsOf(salesCsv(shop([order({ lines: [{ listingId: '7', title: 'A "big", bold; vase' }] })]), us))[0],
  ).toMatchObject({
    Items: 'A "big", bold; vase',
    'Cost of goods': '',
    Note: 'Net profit is at most this: it lacks a cost of goods',
  });
});

test('what is locked is left out', () => {
  const books = shop(
    Array.from({ length: 12 }, (_, index) => order({ id: `o${index}`, at: NOW - index * HOUR })),
    { opensAll: false },
  );
  expect(rowsOf(salesCsv(books, us))).toHaveLength(10);
  expect(rowsOf(profitAndLossCsv([monthReport(books, '2027-01')], us, { itemized: false }))).toEqual([
    { Month: 'January 2027', Currency: 'USD', 'Net profit': '106.70', Note: '10 of 12 orders.' },
  ]);
});
