// How a sale line finds its product, and when its frozen cost may change.
import isEqual from 'fast-deep-equal';
import { indexById } from './collections';
import { contains, unitOf } from './costing';

const DOWNLOAD = { printMinutes: 0, cost: {}, uses: [] };

const normalize = (text) => text.trim().toLowerCase();

/** An order line can lack a listing id, and then its title stands in. */
export const listingKey = (line) => line.listingId ?? `title:${normalize(line.title)}`;
export const variationKey = ({ name, value }) => `${normalize(name)}: ${normalize(value)}`;

/** How the seller settled a variation: {} for no difference, { productId }, { spoolTypeId }, or undefined. */
export const settlementOf = (listing, variation, catalog) =>
  listing?.variations[variationKey(variation)] ?? indexById(catalog.colors).get(variationKey(variation));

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

const ifChanged = (line, next) => (isEqual(next, line) ? line : next);

export const isShopLine = (line) => line.title !== undefined;

/** The line with today's product and cost frozen into it. An unchanged line stays the same object. */
export function freezeLine(line, catalog) {
  const { productId, spoolTypeId, unsettled, unit, ...sold } = line;
  const link = isShopLine(line) ? linkOf(line, catalog) : { productId };
  const product = indexById(catalog.products).get(link?.productId);
  const frozen = product
    ? {
        ...sold,
        ...link,
        unit: line.digital ? { name: product.name, ...DOWNLOAD } : unitOf(product, catalog, link.spoolTypeId),
      }
    : { ...sold, productId: null, unit: null };
  return ifChanged(line, frozen);
}

export const cameFromShelf = ({ productId, unit }) => unit.uses.some(({ itemId }) => itemId === productId);

/** A past line with today's link and costs. The machine rate of its day stays, as does whether it came off the shelf. */
export function correctLine(line, catalog) {
  if (!line.unit?.cost) return freezeLine(line, catalog);
  const machineRate = Math.round(((line.unit.cost.machine ?? 0) * 60) / (line.unit.printMinutes || 1));
  const fresh = freezeLine(line, { ...catalog, machineRate });
  if (fresh.productId !== line.productId || cameFromShelf(fresh) === cameFromShelf(line)) return fresh;
  return ifChanged(line, { ...fresh, unit: { ...fresh.unit, uses: line.unit.uses } });
}

/** Fills in only what a past line did not know. What it knew stays as it was frozen. */
function fillLine(line, catalog) {
  const { unit } = line;
  if (unit?.cost && !line.unsettled && unit.printMinutes !== null) return line;

  const fresh = correctLine(line, catalog);
  if (!fresh.unit) return line;
  if (!unit?.cost) return fresh;
  if (fresh.productId !== line.productId) {
    const isAnotherSize =
      line.unsettled && fresh.productId !== indexById(catalog.listings).get(listingKey(line)).productId;
    return isAnotherSize ? fresh : line;
  }

  const isRecolored = fresh.spoolTypeId !== line.spoolTypeId;
  if (isRecolored && !line.unsettled) return line;
  const color = isRecolored && {
    cost: { ...unit.cost, filament: fresh.unit.cost?.filament ?? 0 },
    uses: fresh.unit.uses,
  };
  return ifChanged(line, {
    ...fresh,
    unit: { ...unit, printMinutes: unit.printMinutes ?? fresh.unit.printMinutes, ...color },
  });
}

function changeLines(sale, change) {
  const lines = sale.lines.map(change);
  return lines.every((line, index) => line === sale.lines[index]) ? sale : { ...sale, lines };
}

export const fillSale = (sale, catalog) => changeLines(sale, (line) => fillLine(line, catalog));

/** Freezes the chosen lines again, for a seller who asks to correct a wrong link or a typing slip. */
export const correctSale = (sale, catalog, isChosen) =>
  changeLines(sale, (line) => (isChosen(line, catalog) ? correctLine(line, catalog) : line));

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
