import { recipeFromScan } from './products';

const row = (spoolTypeId, grams) => ({ spoolTypeId, grams });

test.each([
  ['a total fills a blank row', [row('teal', null)], { grams: 40, colors: [] }, [row('teal', 40)]],
  [
    'a total is shared among the rows that it had',
    [row('teal', 30), row('gold', 10)],
    { grams: 80, colors: [] },
    [row('teal', 60), row('gold', 20)],
  ],
  ['colors become rows', [row('teal', 5)], { grams: 40, colors: [30, 10] }, [row('teal', 30), row(null, 10)]],
  ['no weight changes nothing', [row('teal', 5)], { grams: null, colors: [] }, [row('teal', 5)]],
])('in a recipe from a scan, %s', (_, recipe, scan, expected) =>
  expect(recipeFromScan(recipe, scan)).toEqual(expected),
);
