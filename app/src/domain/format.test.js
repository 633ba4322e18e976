import { createFormat, numberStyleFor } from './format';

const us = createFormat({ today: '2027-01-08' });
const german = createFormat({ numberStyle: numberStyleFor({ decimal: ',', group: '.' }), currency: 'EUR' });

test('money follows the region and the books’ currency', () => {
  expect(us.money(100820)).toBe('$1,008.20');
  expect(us.money(-5)).toBe('−$0.05');
  expect(us.money(-0.2)).toBe('$0.00');
  expect(us.money(2000, 'CAD')).toBe('CAD\u00a020.00');
  expect(german.money(-123456789)).toBe('−1.234.567,89\u00a0€');
});

test('a figure that is not known is a dash', () => {
  expect([us.money(null), us.percent(NaN), us.hours(Infinity), us.duration(undefined)]).toEqual(['—', '—', '—', '—']);
});

test('shares, weights and times', () => {
  expect(us.percent(1067 / 2000, 1)).toBe('53.4%');
  expect(german.grams(12.345, 3)).toBe('12,345 g');
  expect([us.duration(48), us.duration(120), us.duration(135)]).toEqual(['48 min', '2 h', '2 h 15 min']);
});

test('near days go by name', () => {
  const days = ['2027-01-09', '2027-01-08', '2027-01-07', '2027-01-05', '2027-01-01', '2026-12-24'];
  expect(days.map(us.relativeDay)).toEqual(['Tomorrow', 'Today', 'Yesterday', 'Tuesday', 'Jan 1', 'Dec 24, 2026']);
});
