import fc from 'fast-check';
import { createFormat, NUMBER_STYLES } from './format';
import { roundMoney } from './money';
import { numberReadings, readGrams, readMinutes, readNumber } from './numbers';

describe.each(['.', ','])('where the decimal mark is "%s"', (mark) => {
  test.each([
    ['12,5', 12.5],
    ['12.5', 12.5],
    ['73,18', 73.18],
    ['0.125', 0.125],
    ['18,49', 18.49],
    ['1234.567', 1234.567],
    ['1.234,5', 1234.5],
    ['1,234.5', 1234.5],
    ['1 234,5', 1234.5],
    ["1'234.5", 1234.5],
    ['1,23,456.5', 123456.5],
    ['1.234.567', 1234567],
    ['$ 20', 20],
    ['20,00 €', 20],
    ['Fr. 12.50', 12.5],
    ['12,-', 12],
    ['.5', 0.5],
    ['$.50', 0.5],
    ['5.', 5],
    ['120 g', 120],
    ['40%', 40],
    ['−3,50', -3.5],
    ['-$3.50', -3.5],
  ])('%p reads as %p', (text, value) => expect(readNumber(text, mark)).toBe(value));

  test.each([
    '',
    ' ',
    'abc',
    '.',
    '1.2.3',
    '1,2,3',
    '1e5',
    '3-4',
    '2 x 5',
    '12 5',
    '1..5',
    '1,23.4,5',
    '1/2',
    '7½',
    '1.2k',
    '1O',
    'l5',
    '2.oo',
  ])('%p is not a number', (text) => expect(readNumber(text, mark)).toBeNull());

  test.each([
    ['2h 15m', 135],
    ['2:15', 135],
    ['2,25 h', 135],
    ['135', 135],
    ['2H15', 135],
    ['2 hours, 15 minutes', 135],
    ['2 Std. 15 Min.', 135],
    ['2:14:40', 135],
    ['1d2h3m', 1563],
    ['4 h 15 min', 255],
  ])('%p is %p minutes', (text, minutes) => expect(readMinutes(text, mark)).toBe(minutes));

  test.each(['', 'soon', '2:75', '15m 2h', '2 15', '-5', '2h 3h', '12 g'])('%p is not a time', (text) =>
    expect(readMinutes(text, mark)).toBeNull(),
  );
});

test('the region decides one mark before three digits, and the other reading follows', () => {
  expect(numberReadings('12,345', ',')).toEqual([12.345, 12345]);
  expect(numberReadings('1.250', ',')).toEqual([1250, 1.25]);
  expect(numberReadings('12,345', '.')).toEqual([12345, 12.345]);
  expect(numberReadings('1.250', '.')).toEqual([1.25, 1250]);
});

test('a weight in another unit becomes grams', () => {
  expect(readGrams('1,2 KG', '.')).toBe(1200);
  expect(readGrams('2 oz', '.')).toBe(56.699);
  expect(['120g', '1 kilo', '1kg spool', '2lb', '8 ounces'].map((text) => readGrams(text, '.'))).toEqual([
    120, 1000, 1000, 907.185, 226.796,
  ]);
});

test('whatever the app writes, it reads back', () => {
  const styles = fc.constantFrom(...Object.keys(NUMBER_STYLES));
  fc.assert(
    fc.property(
      styles,
      fc.constantFrom('USD', 'EUR', 'CHF'),
      fc.integer(),
      fc.nat(50_000),
      (numberStyle, currency, amount, minutes) => {
        const format = createFormat({ numberStyle, currency });
        expect(roundMoney(readNumber(format.money(amount), format.decimal) * 100)).toBe(amount);
        expect(readNumber(format.plain(amount / 1000, 3), format.decimal)).toBe(amount / 1000);
        expect(readMinutes(format.duration(minutes), format.decimal)).toBe(minutes);
      },
    ),
  );
});
