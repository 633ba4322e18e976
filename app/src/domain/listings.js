// Listings are known only from order lines.
import { highestFirst, indexById, remember } from './collections';
import { ratio, sum } from './money';
import { monthsIn } from './monthly';
import { isShopLine, listingKey, settlementOf, variationKey } from './saleLines';

function addTo(listings, { id, title, unitPrice, digital, sold, variations }) {
  const known = listings.get(id);
  const seen = known?.variations ?? new Map();
  for (const variation of variations.values()) seen.set(variationKey(variation), variation);
  listings.set(id, {
    id,
    title,
    unitPrice: unitPrice ?? known?.unitPrice ?? null,
    digital,
    sold: sold + (known?.sold ?? 0),
    variations: seen,
  });
}

const listingsIn = remember((sales) => {
  const listings = new Map();
  for (const sale of sales) {
    for (const line of sale.lines.filter(isShopLine)) {
      addTo(listings, {
        ...line,
        id: listingKey(line),
        sold: line.qty,
        unitPrice: sale.locked ? null : line.unitPrice,
      });
    }
  }
  return listings;
});

/** Every listing that has sold, best seller first, with its link and what is still to settle. */
export function soldListings(sales, catalog) {
  const listings = new Map();
  for (const month of monthsIn(sales))
    for (const listing of listingsIn(sales[month]).values()) addTo(listings, listing);

  return [...listings.values()]
    .map((listing) => {
      const link = indexById(catalog.listings).get(listing.id);
      const product = indexById(catalog.products).get(link?.productId) ?? null;
      const variations = [...listing.variations].map(([key, variation]) => ({
        ...variation,
        key,
        settled: settlementOf(link, variation, catalog),
      }));
      const unsettled = product ? variations.filter(({ settled }) => !settled).length : 0;
      return { ...listing, product, variations, unsettled, needsAttention: product ? unsettled > 0 : !listing.digital };
    })
    .sort((a, b) => b.sold - a.sold);
}

/** The listing's link and the shop's colors, after one variation is settled. A color is remembered for the whole shop. */
export function settleVariation(link, variation, settlement) {
  return {
    link: { ...link, variations: { ...link.variations, [variationKey(variation)]: settlement } },
    color: settlement.spoolTypeId ? { id: variationKey(variation), spoolTypeId: settlement.spoolTypeId } : null,
  };
}

const wordsOf = (text) =>
  text
    .toLowerCase()
    .split(/[\s,|/()–—-]+/)
    .filter(Boolean);

/** Puts first the choices whose names share the most words with a title or variation. */
export function likeliestFirst(choices, nameOf, text) {
  const wanted = new Set(wordsOf(text));
  const likeness = (choice) => {
    const words = wordsOf(nameOf(choice));
    return words.filter((word) => wanted.has(word)).length / (words.length + 1);
  };
  return highestFirst(choices, likeness);
}

/** The share of items sold that need no linking, rounded down so that 100% means all. */
export function shareLinked(listings) {
  const linked = sum(listings, ({ sold, product, digital }) => (product || digital ? sold : 0));
  return (
    Math.floor(
      100 *
        ratio(
          linked,
          sum(listings, ({ sold }) => sold),
        ),
    ) / 100
  );
}

const isWaiting = (line) => line.unsettled || (!line.unit && !line.digital);
const waitingIn = remember((sales) => [
  ...new Set(sales.flatMap((sale) => sale.lines.filter(isWaiting).map(listingKey))),
]);

/** How many listings have sales that are waiting for a link, or for a variation to be settled. */
export const countWaitingListings = (sales) => new Set(Object.values(sales).flatMap(waitingIn)).size;
