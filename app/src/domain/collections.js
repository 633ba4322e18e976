/** Caches a function of one immutable object for as long as that object lives. */
export function remember(compute) {
  const results = new WeakMap();
  return (subject) => {
    let result = results.get(subject);
    if (result === undefined) results.set(subject, (result = compute(subject)));
    return result;
  };
}

export const indexById = remember((records) => new Map(records.map((record) => [record.id, record])));

/** Like Map.groupBy, which Hermes lacks. */
export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Sorts a copy by a score that is worked out once for each item. */
export const highestFirst = (items, scoreOf) =>
  items
    .map((item) => [scoreOf(item), item])
    .sort(([a], [b]) => b - a)
    .map(([, item]) => item);

export const withRecord = (records, record) =>
  records.some(({ id }) => id === record.id)
    ? records.map((each) => (each.id === record.id ? record : each))
    : [...records, record];

export const withoutRecord = (records, id) => records.filter((record) => record.id !== id);

export const byName = (nameOf = (record) => record.name) => {
  const { compare } = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });
  return (a, b) => compare(nameOf(a), nameOf(b));
};

const fold = (text) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');

/** A test for texts that hold every word of a search, whatever their case or accents. */
export function matcherFor(query) {
  const words = fold(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return () => true;
  return (text) => {
    const folded = fold(text);
    return words.every((word) => folded.includes(word));
  };
}
