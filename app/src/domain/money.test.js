import fc from 'fast-check';
import { allocate, roundMoney, roundMoneyUp, sum } from './money';

test.each([
  [1249.5, 1250],
  [-1249.5, -1250],
  [1.005 * 100, 101],
  [1249.49, 1249],
  [-0.2, 0],
])('%p rounds to %p', (amount, rounded) => expect(roundMoney(amount)).toBe(rounded));

test('rounding up ignores floating-point noise', () => {
  expect(roundMoneyUp(1.1 * 100)).toBe(110);
  expect(roundMoneyUp(110.01)).toBe(111);
});

test('the odd cents go to the largest remainders', () => {
  expect(allocate(100, [1, 1, 1])).toEqual([34, 33, 33]);
  expect(allocate(-640, [4800, 1600])).toEqual([-480, -160]);
  expect(allocate(5, [0, 0])).toEqual([3, 2]);
});

test('shares always add up, each within a cent of exact', () => {
  const weights = fc.array(fc.integer({ min: 1, max: 1e6 }), { minLength: 1, maxLength: 12 });
  fc.assert(
    fc.property(fc.integer({ min: -1e8, max: 1e8 }), weights, (total, by) => {
      const parts = allocate(total, by);
      expect(sum(parts)).toBe(total);
      parts.forEach((part, at) => expect(Math.abs(part - (total * by[at]) / sum(by))).toBeLessThan(1));
    }),
  );
});
