// The model scores every character for each thin slice of a line. Index 0 means "nothing here".

const FAINT_MARK = 0.015;
const FAINT_UNIT = 0.05;
const HOURS_ALONE = /^ ?h(?![a-z]| ?\w{1,2} ?m)/;

function likeliest(slice) {
  let best = 0;
  for (let index = 1; index < slice.length; index++) if (slice[index] > slice[best]) best = index;
  return best;
}

function likeliestGlyphs(slices, alphabet) {
  const glyphs = [];
  let previous = 0;
  slices.forEach((slice, at) => {
    const index = likeliest(slice);
    if (index > 0 && index !== previous) glyphs.push({ character: alphabet[index], score: slice[index], at });
    else if (index > 0) glyphs.at(-1).score = Math.max(glyphs.at(-1).score, slice[index]);
    previous = index;
  });
  return glyphs;
}

/**
 * The text of a line, with the score of its weakest digit, or its mean score when it has no digit.
 * On a blurred screen the model ranks a decimal point just under "nothing" and a g just under a 9,
 * so a runner-up wins where it completes a figure such as `12.34 g`.
 */
export function decodeLine(slices, alphabet) {
  const glyphs = likeliestGlyphs(slices, alphabet);
  const scoreOf = (character, from, to) =>
    Math.max(0, ...slices.slice(from, to).map((slice) => slice[alphabet.indexOf(character)]));
  const plain = glyphs.map(({ character }) => character[0]).join('');
  const characters = glyphs.map(({ character }) => character);

  const restoreMark = (before) => {
    if (scoreOf('.', glyphs[before - 1].at + 1, glyphs[before].at) > FAINT_MARK) characters[before - 1] += '.';
  };

  for (const { 0: digits, index: start } of plain.matchAll(/\d[\d.,]*\d/g)) {
    let end = start + digits.length;
    const { at } = glyphs[end - 1];
    const lacksUnit = /\d{3}9$|[.,]\d\d9$/.test(digits) && !/^ ?[a-z(]/i.test(plain.slice(end));
    if (lacksUnit && scoreOf('g', at, at + 1) > FAINT_UNIT) characters[--end] = 'g';
    const decimals = HOURS_ALONE.test(plain.slice(end)) ? 1 : 2;
    if (!/[.,]/.test(digits) && end - start > decimals) restoreMark(end - decimals);
  }

  const digitScores = glyphs.filter(({ character }) => /\d/.test(character)).map(({ score }) => score);
  const meanScore = glyphs.reduce((sum, { score }) => sum + score / glyphs.length, 0);
  return {
    text: characters.join('').normalize('NFKC').trim(),
    confidence: digitScores.length > 0 ? Math.min(...digitScores) : meanScore,
  };
}
