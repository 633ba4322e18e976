// Crash-safe storage. What changed goes under new keys and the manifest is switched last, so a kill at any point
// leaves the old books or the new. `storage` is the key-value service.
import { FORMAT_VERSION, migrate, UnreadableBooks } from '../../domain/formatVersion';
import { sum } from '../../domain/money';
import { cutIntoChunks, fillOutline } from './chunks';

const MANIFEST = 'books';
const CHUNK_PREFIX = 'books/';
const KEYS_A_CALL = 200;

const keyOf = (id) => CHUNK_PREFIX + id;
const batchesOf = (items) =>
  Array.from({ length: Math.ceil(items.length / KEYS_A_CALL) }, (_, at) =>
    items.slice(at * KEYS_A_CALL, (at + 1) * KEYS_A_CALL),
  );

function parse(text, isWhole) {
  let value;
  try {
    value = JSON.parse(text);
  } catch (cause) {
    throw new UnreadableBooks('damaged', cause);
  }
  if (!isWhole(value)) throw new UnreadableBooks('damaged');
  return value;
}

export function createBookshelf(storage) {
  let stored = [];
  let storedManifest = null;
  // Every chunk that may be in storage, those left by an interrupted save included.
  let onDisk = null;
  let hasManifest = false;
  let lastId = 0;

  async function survey() {
    const keys = await storage.keys();
    hasManifest = keys.includes(MANIFEST);
    onDisk = new Set(
      keys.filter((key) => key.startsWith(CHUNK_PREFIX)).map((key) => Number(key.slice(CHUNK_PREFIX.length))),
    );
    for (const id of onDisk) lastId = Math.max(lastId, id);
  }

  async function readChunks(ids) {
    const texts = await storage.getMany(ids.map(keyOf));
    return ids.map((id, at) => ({ id, items: parse(texts[at], Array.isArray), size: texts[at].length }));
  }

  async function remove(ids) {
    for (const batch of batchesOf(ids)) {
      await storage.removeMany(batch.map(keyOf));
      for (const id of batch) onDisk.delete(id);
    }
  }

  // Chunks that could not be removed only take up room, and the next save tries again.
  const tryToRemove = (ids) => remove(ids).catch(() => {});

  async function writeChunks(chunks) {
    for (const { id } of chunks) onDisk.add(id);
    try {
      for (const batch of batchesOf(chunks))
        await storage.setMany(batch.map(({ id, texts }) => [keyOf(id), `[${texts}]`]));
    } catch (error) {
      await tryToRemove(chunks.map(({ id }) => id));
      throw error;
    }
  }

  const manifestOf = (outline, chunks) =>
    JSON.stringify({ version: FORMAT_VERSION, size: sum(chunks, ({ size }) => size), outline });

  return {
    /** The saved books, or {} on a new install. It writes nothing, and rejects rather than guess. */
    async load() {
      await survey();
      if (!hasManifest && onDisk.size === 0) return {};
      const [text] = await storage.getMany([MANIFEST]);
      const { version, size, outline } = parse(
        text,
        (manifest) => manifest?.version > FORMAT_VERSION || manifest?.outline,
      );
      if (version > FORMAT_VERSION) throw new UnreadableBooks('newer');

      const ids = new Set();
      fillOutline(outline, (list) => list.forEach((id) => ids.add(id)));
      const chunks = (await Promise.all(batchesOf([...ids]).map(readChunks))).flat();
      if (chunks.reduce((left, chunk) => left - chunk.size, size) !== 0) throw new UnreadableBooks('damaged');

      const itemsById = new Map(chunks.map(({ id, items }) => [id, items]));
      const books = migrate({
        version,
        books: fillOutline(outline, (list) => [].concat(...list.map((id) => itemsById.get(id)))),
      });
      [stored, storedManifest] = [chunks, text];
      return books;
    },

    /** One at a time. */
    async save(books) {
      if (!onDisk) await survey();
      const { outline, chunks } = cutIntoChunks(books, stored, () => (lastId += 1));
      const manifest = manifestOf(outline, chunks);
      if (manifest === storedManifest) return;

      // Chunks without a manifest then always mean damage, never an interrupted first save.
      if (!hasManifest && onDisk.size === 0) await storage.setMany([[MANIFEST, manifestOf({}, [])]]);
      hasManifest = true;
      await writeChunks(chunks.filter(({ texts }) => texts));
      // A write that reports failure may still have landed, so nothing is assumed until one succeeds.
      storedManifest = null;
      await storage.setMany([[MANIFEST, manifest]]);
      [stored, storedManifest] = [chunks.map(({ texts, ...chunk }) => chunk), manifest];

      const live = new Set(chunks.map(({ id }) => id));
      await tryToRemove([...onDisk].filter((id) => !live.has(id)));
    },

    /** Everything that can still be read, as it is, for a seller whose books will not open. */
    async salvage() {
      const keys = (await storage.keys()).filter((key) => key.startsWith(MANIFEST));
      const readOne = (key) =>
        storage.getMany([key]).then(
          ([text]) => [key, text],
          () => [key, null],
        );
      return JSON.stringify(Object.fromEntries(await Promise.all(keys.map(readOne))));
    },
  };
}
