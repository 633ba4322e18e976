import { editDistance, fold, lettersOf } from './text';
import { LABELS } from './vocabulary';

const KANA = /[\u3040-\u30ff]/g;
const IDEOGRAPH = /[\u4e00-\u9fff]/;
// What the browser's engine, which knows no kana, leaves in their place.
const KANA_LOOKALIKES = /[a-z一二三七卜卡毛力口夕工才又]/g;

function allowedSlips(letters) {
  if (IDEOGRAPH.test(letters)) return letters.length >= 4 ? 1 : 0;
  return letters.length < 5 ? 0 : Math.floor(letters.length / 4.5);
}

const ENTRIES = Object.entries(LABELS).flatMap(([role, names]) =>
  names.map((name) => {
    const letters = lettersOf(fold(name));
    return { role, name, letters, slips: allowedSlips(letters), withoutKana: letters.replace(KANA, '') };
  }),
);
const JAPANESE = ENTRIES.filter(({ letters, withoutKana }) => withoutKana !== letters && withoutKana.length > 1);

/** The known label nearest to a folded text as a whole, as `{ role, name, isExact }`, or null. */
export function matchLabel(text) {
  const letters = lettersOf(text);
  let best = null;
  let fewest = Infinity;
  for (const entry of ENTRIES) {
    const slips = editDistance(letters, entry.letters, Math.min(entry.slips, fewest - 1));
    if (slips < fewest) [best, fewest] = [entry, slips];
  }
  const ideographs = letters.replace(KANA_LOOKALIKES, '');
  best ??= JAPANESE.find(({ withoutKana }) => withoutKana === ideographs);
  return best ? { role: best.role, name: best.name, isExact: fewest === 0 } : null;
}
