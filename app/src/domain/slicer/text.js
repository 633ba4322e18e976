import { SIMPLIFIED } from './vocabulary';

const PLAIN_FORMS = { ...SIMPLIFIED, ł: 'l', '’': "'", '−': '-', '–': '-', '•': '·', '・': '·' };

/** Lower case without accents or full-width forms. It keeps the length, so that places in the text still hold. */
export const fold = (text) =>
  text.replace(/[^ -@[-~]/g, (character) => {
    const plain = character.normalize('NFKD')[0].toLowerCase()[0];
    return PLAIN_FORMS[plain] ?? plain;
  });

export const lettersOf = (folded) => folded.replace(/[^a-z\u3040-\u30ff\u4e00-\u9fff]/g, '');

/** The edits that turn one text into another, or Infinity when there are more than `limit`. */
export function editDistance(a, b, limit) {
  if (Math.abs(a.length - b.length) > limit) return Infinity;
  let previous = Array.from({ length: b.length + 1 }, (_, index) => index);
  for (let i = 1; i <= a.length; i++) {
    const row = [i];
    for (let j = 1; j <= b.length; j++) {
      row[j] = Math.min(row[j - 1] + 1, previous[j] + 1, previous[j - 1] + (a[i - 1] === b[j - 1] ? 0 : 1));
    }
    if (Math.min(...row) > limit) return Infinity;
    previous = row;
  }
  return previous[b.length] > limit ? Infinity : previous[b.length];
}
