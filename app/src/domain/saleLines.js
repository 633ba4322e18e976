// How a sale line finds its product, and when its frozen cost may change.
import isEqual from 'fast-deep-equal';
import { indexById } from './collections';
import { contains, unitOf } from './costing';

const normalize = (text) => text.trim().toLowerCase();

/** An order line can lack a listing id, and then its title stands in. */
export const listingKey = (line) => line.listingId ?? `title:${normalize(line.title)}`;
export const variationKey = ({ name, value }) => `${normalize(name)}: ${normalize(value)}`;
export const colorKey = ({ value }) => normalize(value);

/** How the seller settled a variation: {} for no difference, { productId }, { spoolTypeId }, or undefined. */
export const settlementOf = (listing, variation, catalog) =>
  listing?.variations[variationKey(variation)] ?? indexById(catalog.colors).get(colorKey(variation));

/** What the seller's links say that an order line is: { productId, spoolTypeId?, unsettled? }, or null. */
function linkOf(line, catalog) {
  const listing = indexById(catalog.listings).get(listingKey(line));
  if (!listing) return null;
  const link = { productId: listing.productId };
  for (const variation of line.variations) {
    const settled = settlementOf(listing, variation, catalog);
    if (!settled) link.unsettled = true;
    else if (settled.productId) link.productId = settled.productId;
    else if (settled.spoolTypeId) link.spoolTypeId = settled.spoolTypeId;
  }
  return link;
}

export const isShopLine = (line) => line.title !== undefined;

/** The line with today's product and cost frozen into it. An unchanged line stays the same object. */
export function freezeLine(line, catalog) {
  const { productId, spoolTypeId, unsettled, unit, ...sold } = line;
  const link = isShopLine(line) ? linkOf(line, catalog) : { productId };
  const product = indexById(catalog.products).get(link?.productId);
  const frozen = product
    ? { ...sold, ...link, unit: unitOf(product, catalog, link.spoolTypeId) }
    : { ...sold, productId: null, unit: null };
  return isEqual(frozen, line) ? line : frozen;
}

/** Fills in only what a past line did not know. What it knew stays as it was frozen. */
function fillLine(line, catalog) {
  const isCosted = Boolean(line.unit?.cost);
  if (isCosted && !line.unsettled && line.unit.printMinutes !== null) return line;

  const fresh = freezeLine(line, catalog);
  if (!fresh.unit) return line;
  const isSameThing = fresh.productId === line.productId && fresh.spoolTypeId === line.spoolTypeId;
  if (!isCosted || (line.unsettled && !isSameThing)) return fresh;
  if (!isSameThing) return line;

  const filled = { ...fresh, unit: { ...line.unit, printMinutes: line.unit.printMinutes ?? fresh.unit.printMinutes } };
  return isEqual(filled, line) ? line : filled;
}

function changeLines(sale, change) {
  const lines = sale.lines.map(change);
  return lines.every((line, index) => line === sale.lines[index]) ? sale : { ...sale, lines };
}

export const fillSale = (sale, catalog) => changeLines(sale, (line) => fillLine(line, catalog));

/** Freezes the chosen lines again, for a seller who asks to correct a wrong link or a typing slip. */
export const correctSale = (sale, catalog, isChosen) =>
  changeLines(sale, (line) => (isChosen(line, catalog) ? freezeLine(line, catalog) : line));

export function lineName(line, catalog) {
  if (!line.unit) return line.title;
  return indexById(catalog.products).get(line.productId)?.deleted ? `${line.unit.name} (deleted)` : line.unit.name;
}

/** A short name from a title, which on Etsy is usually a name followed by search words. */
export const nameFromTitle = (title) => title.split(/\s[–—-]\s|,\s|\|/)[0].trim() || title;

export const shortLineName = (line, catalog) => (line.unit ? lineName(line, catalog) : nameFromTitle(line.title));

/** The variations that a line was costed without, and that the seller has still to settle. */
export function unsettledVariations(line, catalog) {
  const listing = line.unsettled && indexById(catalog.listings).get(listingKey(line));
  return listing ? line.variations.filter((variation) => !settlementOf(listing, variation, catalog)) : [];
}

export const isOnListing = (line, listingId) => isShopLine(line) && listingKey(line) === listingId;

/** A test for the lines whose cost draws on a product, spool type or part, directly or through a bundle. */
export const drawsOn = (itemId) => (line, catalog) => {
  const product = indexById(catalog.products).get(line.productId);
  return line.spoolTypeId === itemId || Boolean(product && contains(product, itemId, catalog));
};
