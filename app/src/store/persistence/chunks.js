// Cuts every list in the books into chunks of a fixed size. The rest, an outline of a few kilobytes, is the manifest.

// In characters. Even at three bytes each, logging a sale rewrites under 100 KB.
const CHUNK_SIZE = 30_000;

const isObject = (value) => value !== null && typeof value === 'object';
const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

/** Rebuilds an outline, with each list made by `listOf(chunkIds)`. */
export const fillOutline = (outline, listOf) => {
  if (!isObject(outline)) return outline;
  return outline.$chunks ? listOf(outline.$chunks) : mapValues(outline, (value) => fillOutline(value, listOf));
};

/**
 * Gives { outline, chunks }, where a chunk is { id, items, size } and a new one also has `texts`.
 * A run of records that is identical to a stored chunk keeps that chunk, and is not serialized again.
 */
export function cutIntoChunks(books, stored, nextId) {
  const storedByFirst = new Map(stored.map((chunk) => [chunk.items[0], chunk]));
  const used = new Set();

  function cutList(list) {
    const chunks = [];
    for (let at = 0; at < list.length;) {
      const same = storedByFirst.get(list[at]);
      if (same?.items.every((item, offset) => item === list[at + offset])) {
        chunks.push(same);
        at += same.items.length;
      } else {
        append(chunks, list[at]);
        at += 1;
      }
    }
    for (const chunk of chunks) used.add(chunk);
    return { $chunks: chunks.map(({ id }) => id) };
  }

  function append(chunks, item) {
    const text = JSON.stringify(item);
    const last = chunks.at(-1);
    if (!last || last.size + text.length > CHUNK_SIZE) chunks.push({ id: nextId(), items: [], texts: [], size: 1 });
    // A stored chunk is never written over, so one with room left is copied under a new id.
    else if (!last.texts)
      chunks[chunks.length - 1] = {
        id: nextId(),
        items: [...last.items],
        texts: last.items.map((each) => JSON.stringify(each)),
        size: last.size,
      };
    const open = chunks.at(-1);
    open.items.push(item);
    open.texts.push(text);
    open.size += text.length + 1;
  }

  const cut = (value) => (Array.isArray(value) ? cutList(value) : isObject(value) ? mapValues(value, cut) : value);
  return { outline: cut(books), chunks: [...used] };
}
