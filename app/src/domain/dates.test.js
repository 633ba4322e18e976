import { addDays, addMonths, dayOf, daysBetween, lastDayOf, mondayOf, monthOf } from './dates';

test('a sale at 23:30 on January 31 in Los Angeles is in January', () => {
  expect(monthOf(dayOf(Date.parse('2027-02-01T07:30:00Z')))).toBe('2027-01');
});

test('days are calendar days across daylight saving and leap years', () => {
  expect(daysBetween('2027-03-13', '2027-03-15')).toBe(2);
  expect(addDays('2027-11-06', 2)).toBe('2027-11-08');
  expect(lastDayOf('2028-02')).toBe('2028-02-29');
  expect(addMonths('2027-01', -14)).toBe('2025-11');
});

test('a week starts on Monday', () => {
  expect(mondayOf('2027-01-10')).toBe('2027-01-04');
  expect(mondayOf('2027-01-11')).toBe('2027-01-11');
});
