import { fieldProblem, readField } from './fields';
import { createFormat } from './format';

const format = createFormat({});
const problemWith = (kind, text, rules = {}) => fieldProblem(kind, readField(kind, text, format), rules, format);

test('a field reads its own kind of number', () => {
  const typed = [
    ['money', '18,49'],
    ['percent', '9.5 %'],
    ['grams', '1 kg'],
    ['count', '1,000'],
    ['money', ' '],
  ];
  expect(typed.map(([kind, text]) => readField(kind, text, format))).toEqual([1849, 0.095, 1000, 1000, null]);
});

test.each([
  ['money', 'lots', {}, 'Enter an amount, like 12.50'],
  ['money', '', { required: true }, 'Enter an amount, like 12.50'],
  ['money', '', {}, null],
  ['money', '-3', {}, 'This can’t be below 0'],
  ['count', '2.5', {}, 'Enter a whole number, like 3'],
  ['grams', '0', { aboveZero: true }, 'This must be more than 0'],
  ['hoursADay', '24', {}, null],
  ['hoursADay', '24,5', {}, 'This can’t be more than 24 h'],
])('%s %p with %j', (kind, text, rules, problem) => expect(problemWith(kind, text, rules)).toBe(problem));
