import { holds } from '../geometry';
import { readSlicerScreen } from '../readSlicerScreen';
import { searchScreen } from './searchScreen';

const SIZE = { width: 1000, height: 1000 };
const SETTINGS = Array.from({ length: 28 }, (_, row) => ({ text: 'Seam position', x: 20, y: 30 + 32 * row }));
const RESULTS = [
  { text: 'Total filament:', x: 600, y: 100 },
  { text: '73.18 g', x: 820, y: 100 },
  { text: 'Total time:', x: 600, y: 130 },
  { text: '2h15m', x: 820, y: 130 },
];

const turnedOnce = ([x, y]) => [SIZE.height - y, x];

/** A square picture whose text can be read only when a box starts at the text's own top left corner. */
function pictureOf(texts, startingTurns = 0) {
  let shapes = texts.map(({ x, y, ...line }) => {
    const right = x + 10 * line.text.length;
    return {
      ...line,
      corners: [
        [x, y],
        [right, y],
        [right, y + 20],
        [x, y + 20],
      ],
    };
  });
  const turn = (quarterTurns) => {
    for (let step = 0; step < quarterTurns; step++)
      shapes = shapes.map((shape) => ({ ...shape, corners: shape.corners.map(turnedOnce) }));
    return SIZE;
  };
  const fromTopLeft = ({ corners }) => {
    const first = corners.findIndex(([x, y]) => corners.every((other) => x + y <= other[0] + other[1]));
    return corners.map((_, index) => corners[(first + index) % 4]);
  };
  turn(startingTurns);
  return {
    turn,
    findBoxes: (region) => shapes.map(fromTopLeft).filter(([[x, y]]) => holds(region, { x, y })),
    readBox: jest.fn(([start], look) => {
      const shape = shapes.find(({ corners }) => corners[0] === start);
      if (!shape) return { text: 'wz', confidence: 0.3 };
      return shape.misread && !look ? { text: shape.misread, confidence: 0.6 } : { text: shape.text, confidence: 0.99 };
    }),
  };
}

const TOTALS = { time: { value: 135 }, weight: { value: 73.18 }, sure: true };

test('stops once it is sure, with most of the screen unread', async () => {
  const picture = pictureOf([...SETTINGS, ...RESULTS]);
  const { lines } = await searchScreen(picture);
  expect(readSlicerScreen(lines, '.')).toMatchObject(TOTALS);
  expect(picture.readBox.mock.calls.length).toBeLessThan(SETTINGS.length / 2);
});

test('reads a doubtful value again', async () => {
  const { lines } = await searchScreen(
    pictureOf(RESULTS.map((line) => (line.text === '73.18 g' ? { ...line, misread: '73189' } : line))),
  );
  expect(readSlicerScreen(lines, '.')).toMatchObject(TOTALS);
});

test.each([1, 2, 3])('rights a picture that is %i quarter turns off', async (startingTurns) => {
  const { lines, quarterTurns } = await searchScreen(pictureOf(RESULTS, startingTurns));
  expect(quarterTurns).toBe(4 - startingTurns);
  expect(readSlicerScreen(lines, '.')).toMatchObject(TOTALS);
});

test('a blank picture gives no lines, and progress still rises to 1', async () => {
  const shares = [];
  const result = await searchScreen(pictureOf([]), { quarterTurns: 1, onProgress: (share) => shares.push(share) });
  expect(result).toEqual({ ...SIZE, quarterTurns: 1, lines: [] });
  expect(shares).toEqual([...shares].sort());
  expect(shares.at(-1)).toBe(1);
});
