import { groupBy } from '../../collections';
import { sum } from '../../money';
import { lowest } from '../geometry';
import { ofKind, tokensOf } from '../layout';

// Wider letters, more margin and less contrast each bring back marks that the usual look loses.
// More reach brings back a first digit that the box cut off.
const LOOKS = [
  { stretch: 1.4, margin: 0.36, reach: 0.45, contrast: 0.7 },
  { stretch: 1.1, margin: 0.32, reach: 0.15, contrast: 0.45 },
  { stretch: 1.25, margin: 0.12 },
];
const DISPUTED = 0.5;

const measuresOf = (line) => ofKind(tokensOf(line), 'time', 'weight', 'length', 'number');
const valuesOf = (line) => measuresOf(line).map(({ seconds, digits }) => seconds ?? digits.replace(/\D/g, ''));

/** Misreads lose units and decimal marks far more often than they invent them. */
const wholeness = (line) =>
  sum(
    measuresOf(line).map(({ terms, flawed, unit, digits }) =>
      terms ? 2 * terms - flawed : Boolean(unit) + /[.,]/.test(digits),
    ),
  );

/** Reads a spot again in other ways and gives the best line, with a low confidence if its digits were disputed. */
export async function secondLook(picture, { corners, line }) {
  const readings = [line];
  let camps;
  for (const look of LOOKS) {
    readings.push(await picture.readBox(corners, look));
    const best = Math.max(...readings.map(wholeness));
    camps = [
      ...groupBy(
        readings.filter((reading) => wholeness(reading) === best),
        (reading) => valuesOf(reading).join(),
      ).values(),
    ];
    if (camps.length === 1 && camps[0].length > 1 && camps[0].some(({ confidence }) => confidence > 0.95)) break;
  }
  const support = (camp) => sum(camp.map(({ confidence }) => confidence ** 2));
  const winners = lowest(camps, (camp) => -support(camp));
  const { text, confidence } = lowest(winners, (reading) => -reading.confidence);
  const isClear = support(winners) >= 0.75 * support(camps.flat());
  return { ...line, text, confidence: isClear ? confidence : Math.min(confidence, DISPUTED) };
}
