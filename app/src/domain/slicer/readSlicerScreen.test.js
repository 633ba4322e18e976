import fc from 'fast-check';
import { boxAround } from './geometry';
import { readSlicerScreen } from './readSlicerScreen';
import { LABELS } from './vocabulary';

/** Lines as a phone gives them for a drawn screen, where two or more spaces separate the boxes. */
function photograph(drawing, { degrees = 0, withCorners = false } = {}) {
  const [cos, sin] = [Math.cos, Math.sin].map((ratio) => ratio((degrees * Math.PI) / 180));
  return drawing.split('\n').flatMap((row, rowNumber) =>
    [...row.matchAll(/\S+( \S+)*/g)].map(({ 0: text, index }) => {
      const [left, right, top, bottom] = [index * 10, (index + text.length) * 10, rowNumber * 26, rowNumber * 26 + 20];
      const corners = [
        [left, top],
        [right, top],
        [right, bottom],
        [left, bottom],
      ].map(([x, y]) => [x * cos - y * sin, x * sin + y * cos]);
      return { text, box: boxAround(corners), ...(withCorners && { corners }) };
    }),
  );
}

const read = (drawing, options) => readSlicerScreen(photograph(drawing, options), '.');
const readText = (...lines) => readSlicerScreen(lines, '.');
const totals = ({ time, weight, sure }) => [time?.value ?? null, weight?.value ?? null, sure];

const lineType = ({ grams = '73.18 g', meters = '24.15 m', model = '2h8m', total = '2h15m' } = {}) => `
  Line Type      Time     Percent   Used filament
  Inner wall     34m49s   27.6%     7.01 m   21.24 g
  Total Estimation
  Total Filament:        ${meters}   ${grams}
  Model Filament:        0.33 m    1.00 g
  Cost:                  1.83
  Prepare time:          7m0s
  Model printing time:   ${model}
  Total time:            ${total}`;

const SPOOLS = `
  Filament   Model     Flushed   Total
  1          10.00 m   2.00 m    12.00 m
             30.30 g   6.06 g    36.36 g
  4          1.00 m    3.00 m    4.00 m
             3.03 g    9.09 g    12.12 g`;
const TABLE = `${SPOOLS}
  Total      11.00 m   5.00 m    16.00 m
             33.33 g   15.15 g   48.48 g`;
const FOOTER = `
  Filament change times:  21
  Cost:  1.21
  Time Estimation
  Prepare and timelapse time:  7m23s + 11m2s
  Model printing time:         5h43m
  Total time:                  6h1m`;

const slicedInfo = (normal = '1h32m', stealth = '1h40m') => `
  Sliced Info
  Used Filament (g)          10.18 (203.18)
    (including spool)
  Used Filament (m)          3.41
  Used Filament (mm³)        8209.68
  Cost                       0.26
  Estimated printing time:
    - normal mode            ${normal}
    - stealth mode           ${stealth}`;

const SCREENS = [
  ['Line Type', lineType(), 135, 73.18],
  ['ounces', lineType({ grams: '2.58 oz', meters: '950.79 in' }), 135, 73.142],
  [
    'kilograms and days',
    lineType({ grams: '1.23kg', meters: '405.90m', model: '1d1h56m', total: '1d2h3m' }),
    1563,
    1230,
  ],
  ['decimal commas', lineType({ grams: '73,18 g', meters: '24,15 m' }), 135, 73.18],
  ['the earliest Bambu Studio', 'Filament:  7.16 m  21.69 g\nModel printing time: 54m\nTotal:     1h1m', 61, 21.69],
  ['one spool', `\n  Filament   Model\n  1          0.99 m  3.01 g${FOOTER}`, 361, 3.01],
  ['one spool with purge', SPOOLS.split('\n').slice(0, 4).join('\n') + FOOTER, 361, 36.36],
  ['several spools', TABLE + FOOTER, 361, 48.48],
  ['Summary', 'Total        12.34 m / 36.80 g\nCost         0.92\nTotal time   1h5m', 65, 36.8],
  [
    'all plates in Bambu Studio',
    `${TABLE}\n  Total cost: 1.21\n  Time Estimation\n  Plate 1   1h5m\n  Plate 2   2h10m\n  Total     3h15m`,
    195,
    48.48,
  ],
  ['the only plate', `${TABLE}\n  Total cost: 1.21\n  Time Estimation\n  Plate 1   1h5m`, 65, 48.48],
  ['all plates in OrcaSlicer', `${SPOOLS}\n  Total time: 3h15m\n  Total cost: 1.21`, 195, 48.48],
  ['the send dialog', 'Send print job to\n   45m12s     11.51 g\n   PLA', 45, 11.51],
  [
    'Creality Print',
    'Printing Time:1h59m      Filament Wt:19.33 g\nFilament Length:6.48 m   Filament Cost:0.58',
    119,
    19.33,
  ],
  ['PrusaSlicer', slicedInfo(), 92, 10.18],
  ['Polish hours', slicedInfo('2g15m', '2g20m'), 135, 10.18],
  ['Italian days', slicedInfo('1g2h3m', '1g2h30m'), 1563, 10.18],
  ['French days', slicedInfo('1j2h3m', '1j2h30m'), 1563, 10.18],
  ['Cura', '1 day 2 hours 3 minutes\n64g · 21.62m · $ 1.28', 1563, 64],
  ['Cura in Polish', '18 godziny 39 minuty\n150g · 18.96m\nbin_3h_45g', 1119, 150],
  ['Cura in Japanese', '2時間 3分\n22g · 2.72m', 123, 22],
  [
    'Chitubox',
    'Resin    normal\nVolume   10.884 ml\nWeight   11.972 g\nPrice    0.359 $\nTime     3h36m57s',
    217,
    11.972,
  ],
  ['FlashPrint', 'Estimated Print Time:  4 Hours 45 Minutes\nEstimated Material:    73.09g / 24.51m', 285, 73.09],
  ['a Prusa MK4 display', 'Print Time    9h 23m 7s\nMaterial      PLA/202 g/67.61 m', 563, 202],
];

describe.each(SCREENS)('%s', (_name, drawing, minutes, grams) => {
  test.each([0, 7, -7])('reads from upright boxes at a tilt of %i degrees', (degrees) => {
    expect(totals(read(drawing, { degrees }))).toEqual([minutes, grams, true]);
  });

  test('reads when each row is one line, with a box or without', () => {
    const rows = photograph(drawing.replace(/(\S)( +)(?=\S)/g, (_, end, gap) => end + '\u2800'.repeat(gap.length)));
    const lines = rows.map((row) => ({ ...row, text: row.text.replace(/\u2800+/g, ' ') }));
    expect(totals(readText(...lines))).toEqual([minutes, grams, true]);
    expect(totals(readText(...lines.map(({ text }) => text)))).toEqual([minutes, grams, true]);
  });

  test('reads from the bare text of each box', () => {
    expect(totals(readText(...photograph(drawing).map(({ text }) => text))).slice(0, 2)).toEqual([minutes, grams]);
  });
});

test('every wording of the totals wins over every wording of their parts', () => {
  const pick = (role, index) => LABELS[role][index % LABELS[role].length];
  LABELS.totalFilament.forEach((label, index) => {
    const reading = readText(
      `${pick('modelFilament', index)}: 50.00 g`,
      `${label}: 73.18 g`,
      `${pick('modelTime', index)}: 2h8m`,
      `${pick('totalTime', index)}: 2h15m`,
    );
    expect([label, ...totals(reading)]).toEqual([label, 135, 73.18, true]);
  });
});

test('names the label, marks the box and offers the model alone', () => {
  const { time, weight } = read(TABLE + FOOTER);
  expect(time).toMatchObject({ label: 'Total time', box: { x: 310, y: 338, width: 40, height: 20 } });
  expect(time.others).toMatchObject([{ value: 343, caption: 'model only' }]);
  expect(weight).toMatchObject({ label: 'Total', colors: [36.36, 12.12], withPurge: true });
  expect(weight.others).toMatchObject([{ value: 33.33, caption: 'model only' }]);
});

test('the region decides 12,345 g, and the other reading is offered', () => {
  expect(readSlicerScreen(['12,345 g'], ',').weight).toMatchObject({ value: 12.345, others: [{ value: 12345 }] });
  expect(readSlicerScreen(['12,345 g'], '.').weight).toMatchObject({ value: 12345, others: [{ value: 12.345 }] });
});

test('is sure of plain labelled totals, but not above 10,000 g', () => {
  expect(totals(readText('Total time: 2h 15m', 'Total filament: 120 g'))).toEqual([135, 120, true]);
  expect(totals(readText('Total time: 2h 15m', 'Total filament: 10000.01 g'))).toEqual([135, 10000.01, false]);
});

describe('misreads', () => {
  test.each(['7318g', '73.189', '73189'])('%s is repaired when the meters support it', (grams) => {
    expect(totals(read(lineType({ grams })))).toEqual([135, 73.18, true]);
  });

  test('a repair that nothing supports is only offered', () => {
    expect(readText('Total filament: 7318g').weight).toMatchObject({
      value: 7318,
      sure: false,
      others: [{ value: 73.18 }],
    });
  });

  test('a time is repaired when its parts add up to it', () => {
    expect(totals(read(lineType({ total: 'zh15m' })))).toEqual([135, 73.18, true]);
  });

  test.each([
    ['a time that its parts contradict', lineType({ total: '7h15m' })],
    ['a weight that its meters contradict', lineType({ grams: '13.18 g' })],
    ['a total that the table contradicts', TABLE.replace('48.48', '48.98') + FOOTER],
    ['a time that lost its first figure', 'Tag 8 Stunden 30 Minuten\n339g · 42.90m'],
  ])('%s is not sure', (_name, drawing) => expect(read(drawing).sure).toBe(false));

  test('a figure that the engine doubts is not sure', () => {
    expect(readText('Total time: 2h15m', { text: 'Total filament: 120 g', confidence: 0.5 }).sure).toBe(false);
  });
});

test.each([
  ['Time Estimation\nModel printing time:  2h8m\nTotal time:           2h15m', 135, null, /Filament or Line Type/],
  ['Perimeter  5h33m  18.4%  23.07 m  68.82 g\nFirst layer:  23m\nTotal:        1d6h12m', 1812, null, /Sliced Info/],
  [slicedInfo().split('Estimated')[0], null, 10.18, /bottom of Sliced Info/],
  ['Used Material (ml)        12.30\nEstimated printing time:  2h15m ± 4m', 135, null, /Resin/],
  ['Designer   1.4 h   1 plate', 84, null, /print profile/],
])('keeps the one value of %j and says where the other is', (drawing, minutes, grams, hint) => {
  expect(totals(read(drawing))).toEqual([minutes, grams, false]);
  expect(read(drawing).hint).toMatch(hint);
});

test.each([
  ['a recipe', 'Banana bread\nPrep time: 15 min\nTotal time: 1h 15m\n250 g flour\nButter   125 g'],
  ['a French recipe', 'Temps de préparation : 20 min\nTemps total : 1h20m\nFarine  250 g\nTotal  750 g'],
  ['a nutrition label', 'Serving size  55 g\nTotal Fat  8 g\nTotal  37 g\nNet weight  454 g'],
  ['a parcel label', 'Priority Mail\nWeight: 1.25 kg\nTime: 14:32\nDelivery in 2 days\nPrice: 8.40'],
  ['a timetable', 'Departs  Arrives  Time\n08:15    10:30    2h15m\nTotal time   2h15m'],
  ['a spool sticker', 'Matte black\nFilament: 1 kg\nLength 330 m'],
  ['a knitting pattern', 'Materials: 100 g wool\nTotal time: 6 hours\n50g / 125m'],
  ['a running print', 'PLA\n20%     -4h14m'],
  [
    'a table cut off at the right',
    'Model    Support   Flushed\n1.08 m   0.19 m    10.08 m\n3.42 g   0.62 g    32.00 g',
  ],
  ['a blank picture', ''],
])('%s gives no value', (_name, drawing) => {
  const nothing = { time: null, weight: null, sure: false, hint: null };
  expect(read(drawing)).toEqual(nothing);
  expect(readText(...drawing.split('\n'))).toEqual(nothing);
});

test('any totals are read at any tilt, in any order of lines', () => {
  const written = (minutes) => `${Math.floor(minutes / 60)}h${minutes % 60}m`;
  const look = fc.record({ degrees: fc.integer({ min: -15, max: 15 }), withCorners: fc.boolean() });
  fc.assert(
    fc.property(
      fc.integer({ min: 70, max: 1400 }),
      fc.integer({ min: 101, max: 99999 }),
      look,
      fc.nat(),
      (minutes, centigrams, options, cut) => {
        const drawing = lineType({
          grams: `${(centigrams / 100).toFixed(2)} g`,
          meters: `${(centigrams / 303).toFixed(2)} m`,
          model: written(minutes - 7),
          total: written(minutes),
        });
        const lines = photograph(drawing, options);
        const reordered = [...lines.slice(cut % lines.length).reverse(), ...lines.slice(0, cut % lines.length)];
        expect(totals(readText(...reordered))).toEqual([minutes, centigrams / 100, true]);
      },
    ),
  );
});

test('any jumble of text gives null or a positive number', () => {
  const scraps = SCREENS.flatMap(([, drawing]) => photograph(drawing));
  const line = fc.record({
    text: fc.oneof(fc.constantFrom(...scraps.map(({ text }) => text)), fc.string({ unit: 'grapheme' })),
    box: fc.constantFrom({}, ...scraps.map(({ box }) => box)),
  });
  fc.assert(
    fc.property(fc.array(line, { maxLength: 30, size: 'max' }), (lines) => {
      const { time, weight } = readText(...lines);
      return [time, weight].every((found) => found === null || (found.value > 0 && Number.isFinite(found.value)));
    }),
  );
});
