import { checkPrinters, withAddedPrinters } from '../../app/src/domain/capacity';
import { addDays } from '../../app/src/domain/dates';
import { catalogOf, manualSales, product, TODAY } from './records';

// One hour of printing that keeps 2.84.
const hourly = (fields) => product({ printMinutes: 60, recipe: [], packagingCost: 0, laborCost: 1716, ...fields });

export const printers = (count, fields) =>
  Array.from({ length: count }, (_, index) => ({
    id: `p${index}`,
    name: `Printer ${index}`,
    hoursPerDay: 18,
    activeFrom: '2020-01-01',
    retiredOn: null,
    ...fields,
  }));

/** Hours sold, by days ago: 1,391 in the window, 1,012 a year before, and 640 in the weeks after that. */
export const WORKED_HOURS = { 28: 318, 21: 347, 14: 371, 1: 355, 392: 231, 385: 262, 378: 274, 365: 245, 364: 640 };

/** Books for a shop that sold these `hours`. Products take their names from `names` in turn. */
export function printShop({
  hours = WORKED_HOURS,
  today = TODAY,
  names = ['Crystal Dragon'],
  untimed = 0,
  unitPrice = 2000,
  fleet = printers(3),
} = {}) {
  const catalog = catalogOf({
    listings: [],
    products: [...names.map((name) => hourly({ id: name, name })), hourly({ id: 'untimed', printMinutes: null })],
  });
  const rows = Object.entries(hours).map(([ago, qty], index) => ({
    day: addDays(today, -ago),
    qty,
    unitPrice,
    productId: names[index % names.length],
  }));
  const untimedRows = Array.from({ length: untimed }, () => ({ day: addDays(today, -2), productId: 'untimed' }));
  return { catalog, sales: manualSales([...rows, ...untimedRows], catalog), printers: fleet };
}

export const checkOf = ({ today = TODAY, plan, ...shop } = {}) =>
  withAddedPrinters(checkPrinters({ ...printShop({ today, ...shop }), today }), {
    count: 1,
    price: 69_900,
    hoursPerDay: 18,
    ...plan,
  });
