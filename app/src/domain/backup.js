import { is } from 'valibot';
import { indexById } from './collections';
import { FORMAT_VERSION, migrate, UnreadableBooks } from './formatVersion';
import { allRecords, countRecords } from './monthly';
import { booksShape } from './shapes';

const MARK = 'layertally-backup';

/** About 100,000 shop orders. */
export const LARGEST_BACKUP_MB = 200;

/** What a backup holds: everything but tokens, purchases and what belongs to this device. */
export const booksIn = (state) => Object.fromEntries(Object.keys(booksShape.entries).map((key) => [key, state[key]]));

export const writeBackup = (state, createdAt) =>
  JSON.stringify({ format: MARK, version: FORMAT_VERSION, createdAt, books: booksIn(state) });

function holdsTogether({ catalog: { products, spoolTypes, parts, listings, colors }, sales: byMonth }) {
  const sales = allRecords(byMonth);
  const resolves = ({ productId, spoolTypeId, partId }) =>
    [
      [products, productId],
      [spoolTypes, spoolTypeId],
      [parts, partId],
    ].every(([records, id]) => !id || indexById(records).has(id));
  const references = [
    ...products.flatMap((product) => [...product.recipe, ...product.parts, ...product.components]),
    ...listings.flatMap((listing) => [listing, ...Object.values(listing.variations)]),
    ...colors,
    ...sales.flatMap((sale) => sale.lines),
  ];
  const loops = (product, path) =>
    path.includes(product) ||
    product.components.some(({ productId }) => loops(indexById(products).get(productId), [...path, product]));
  return (
    indexById(sales).size === sales.length &&
    references.every(resolves) &&
    !products.some((product) => loops(product, []))
  );
}

function parse(text) {
  try {
    // Trimming also drops the byte-order mark that some editors add.
    return JSON.parse(text.trim());
  } catch (cause) {
    throw new UnreadableBooks(text.slice(0, 200).includes(MARK) ? 'cut_short' : 'not_ours', cause);
  }
}

/** Checks a file ({ size, text() }) and gives { createdAt, books }, or throws UnreadableBooks. */
export async function readBackup(file) {
  if (file.size > LARGEST_BACKUP_MB * 1e6) throw new UnreadableBooks('too_large');
  const backup = parse(await file.text());
  if (backup?.format !== MARK) throw new UnreadableBooks('not_ours');
  const books = migrate(backup);
  const isWhole = Number.isFinite(backup.createdAt) && is(booksShape, books) && holdsTogether(books);
  if (!isWhole) throw new UnreadableBooks('damaged');
  return { createdAt: backup.createdAt, books: booksIn(books) };
}

export function contentsOf({ sales, catalog, printers, expenses }) {
  const kept = (records) => records.filter((record) => !record.deleted).length;
  return {
    sales: countRecords(sales),
    products: kept(catalog.products),
    spoolTypes: kept(catalog.spoolTypes),
    parts: kept(catalog.parts),
    printers: printers.length,
    expenses: expenses.length,
  };
}
