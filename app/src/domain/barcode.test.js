import { createSightings, isMistyped, normalizeCode } from './barcode';

test('a UPC-A and its EAN-13 form are one code, however it is typed', () => {
  expect(new Set(['036000291452', '0036000291452', '00036000291452', ' 0 36000-29145 2'].map(normalizeCode)).size).toBe(
    1,
  );
  expect(normalizeCode(' https://example.com/a-b ')).toBe('https://example.com/a-b');
});

test('a slip in a product code is noticed', () => {
  expect(['036000291452', '036000291453', 'SPOOL-7'].map(normalizeCode).map(isMistyped)).toEqual([false, true, false]);
});

test('a code counts once for as long as it stays in view', () => {
  const isNew = createSightings();
  const held = Array.from({ length: 30 }, (_, frame) => isNew('a', frame * 300));
  expect(held.filter(Boolean)).toHaveLength(1);
  expect([isNew('b', 9000), isNew('a', 9100), isNew('a', 12_000)]).toEqual([true, false, true]);
});
