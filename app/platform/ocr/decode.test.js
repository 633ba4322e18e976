import { decodeLine } from './decode.mjs';

const ALPHABET = ['', ...'0123456789.ghm'];

/** Each slice is a character that the model is certain of, or the scores of several. */
function decode(...slices) {
  const scores = slices.map((slice) => (typeof slice === 'string' ? { [slice]: 1 } : slice));
  return decodeLine(
    scores.map((slice) => ALPHABET.map((character) => slice[character] ?? 0)),
    ALPHABET,
  );
}

const FAINT_POINT = { '': 0.9, '.': 0.1 };

test('repeats are one character unless a gap parts them, and the weakest digit sets the confidence', () => {
  expect(decode('1', '1', '', { 1: 0.7, 7: 0.3 }, 'g')).toEqual({ text: '11g', confidence: 0.7 });
});

test('a faint point and a faint g complete a weight', () => {
  expect(decode('7', '1', FAINT_POINT, '2', '7', { 9: 0.8, g: 0.2 }).text).toBe('71.27g');
});

test('nothing is added that the model did not see, or where no slicer writes it', () => {
  expect(decode(...'71279').text).toBe('71279');
  expect(decode('1', FAINT_POINT, ...'2h4m').text).toBe('12h4m');
});
