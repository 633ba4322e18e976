const CHARACTER_WIDTH = 0.5;
const ROW_HEIGHT = 1.2;

const isLabelOnly = ([label, ...rest]) =>
  Boolean(label?.role) &&
  label.role !== 'heading' &&
  rest.every(({ kind }) => label.role === 'plate' && kind === 'number');
const isFiguresOnly = (tokens) => tokens.length > 0 && tokens.every(({ kind }) => kind !== 'words');
const isOnly = (kind, tokens) => tokens.length === 1 && tokens[0].kind === kind;

/** The values that follow a run of labels, each as its lines' indexes. Meters and then grams are one value. */
function valuesFrom(start, lines) {
  const values = [];
  for (let index = start; index < lines.length && isFiguresOnly(lines[index].tokens); index++) {
    const followsLength =
      index > start && isOnly('length', lines[index - 1].tokens) && isOnly('weight', lines[index].tokens);
    if (followsLength) values[values.length - 1].push(index);
    else values.push([index]);
  }
  return values;
}

const roleOf = (line) => line?.tokens[0]?.role;
const startsTable = (lines, index) =>
  roleOf(lines[index]) === 'columns' || (roleOf(lines[index]) === 'filament' && roleOf(lines[index + 1]) === 'model');

/** A table of spools that came cell by cell: its headings, then a row from each spool's number or from Total. */
function tableFrom(start, lines) {
  const rows = [[start]];
  for (let index = start + 1; index < lines.length; index++) {
    const { tokens } = lines[index];
    const isHeading = rows.length === 1 && isLabelOnly(tokens) && ['model', 'extra', 'total'].includes(tokens[0].role);
    if (!isHeading && !isFiguresOnly(tokens) && roleOf(lines[index]) !== 'total') break;
    const startsRow = !isHeading && (rows.length === 1 || ['words', 'number'].includes(tokens[0].kind));
    if (startsRow) rows.push([index]);
    else rows[rows.length - 1].push(index);
  }
  return rows;
}

function rowsOf(lines) {
  const rows = [];
  let waiting = [];
  for (let index = 0; index < lines.length;) {
    if (startsTable(lines, index)) {
      const table = tableFrom(index, lines);
      rows.push(...table);
      index += table.flat().length;
      waiting = [];
      continue;
    }
    const values = valuesFrom(index, lines);
    if (values.length === 0) {
      const { tokens } = lines[index];
      rows.push([index++]);
      if (!isLabelOnly(tokens)) waiting = [];
      else if (tokens[0].role !== 'withSpool') waiting.push(rows[rows.length - 1]);
      continue;
    }
    // Engines give a column of labels and then their values, or each label and then its value.
    const labelled =
      values.length <= waiting.length ? waiting.slice(-values.length) : waiting.length === 1 ? waiting : [];
    values.forEach((value, place) => (labelled[place] ? labelled[place].push(...value) : rows.push(value)));
    index += values.flat().length;
    waiting = [];
  }
  return rows;
}

/** Strips for lines that have no boxes, laid out as the screen most likely had them. */
export function stripsFromOrder(lines) {
  const strips = [];
  rowsOf(lines).forEach((row, rowNumber) => {
    let left = 0;
    for (const index of row) {
      const width = lines[index].text.length * CHARACTER_WIDTH;
      strips[index] = { x: left + width / 2, y: rowNumber * ROW_HEIGHT, width, height: 1, slope: 0 };
      left += width + 1;
    }
  });
  return strips;
}
