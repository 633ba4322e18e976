import { EMPTY_PRODUCT } from '../../app/src/domain/costing';
import { variationKey } from '../../app/src/domain/saleLines';

// prettier-ignore
const SPOOLS = [
  // color, material, brand, ring, price
  ['Silk Teal', 'PLA', 'Sunlu', 'teal', 2500],
  ['Matte Orange', 'PLA', 'Polymaker', 'orange', 2199],
  ['Olive', 'PETG', 'Overture', 'olive', 1899],
  ['Ivory', 'PLA', 'Elegoo', 'white', 1499],
  ['Violet', 'PLA', 'Sunlu', 'purple', 1699],
  ['Black', 'PETG', 'Overture', 'black', 1799],
  ['Silk Gold', 'PLA', 'Eryone', 'gold', 2399],
  ['Cobalt', 'PLA', 'Polymaker', 'blue', 2099],
];

const PARTS = [
  { id: 'magnet', name: 'Magnet, 6 × 3 mm', packSize: 100, packPrice: 899 },
  { id: 'key-ring', name: 'Key ring', packSize: 50, packPrice: 649 },
  { id: 'led', name: 'LED puck', packSize: 6, packPrice: 1799 },
];

// prettier-ignore
const DESIGNS = [
  // `recipe` is grams by spool, and `colors` are the spools that the listing offers.
  { name: 'Crystal Dragon', words: 'Articulated Fidget Toy, Flexi Desk Pet', listPrice: 2800, printMinutes: 330, recipe: { 0: 109 }, packagingCost: 90, laborCost: 100, colors: [0, 4, 6, 7] },
  { name: 'Dice Tower', words: 'Castle Dice Roller, Tabletop Gift', listPrice: 3600, printMinutes: 660, recipe: { 4: 265, 5: 30 }, packagingCost: 140, laborCost: 200, parts: { magnet: 4 }, shipsFree: true },
  { name: 'Hex Planter', words: 'Geometric Succulent Pot with Drip Tray', listPrice: 1600, printMinutes: 230, recipe: { 2: 116 }, packagingCost: 90, colors: [2, 3, 5] },
  { name: 'Desk Fox', words: 'Low Poly Figurine, Office Decor', listPrice: 2000, printMinutes: 255, recipe: { 1: 120, 3: 18 }, packagingCost: 100, laborCost: 200, type: 'stocked' },
  { name: 'Cable Clips', words: 'Set of 6 Desk Cord Holders', listPrice: 750, printMinutes: 50, recipe: { 5: 22 }, packagingCost: 45, type: 'stocked' },
  { name: 'Moon Lamp', words: 'Lithophane Night Light, Nursery Decor', listPrice: 3900, printMinutes: 1020, recipe: { 3: 210 }, packagingCost: 180, laborCost: 300, parts: { led: 1 } },
  { name: 'Name Keychain', words: 'Personalized Bag Tag', listPrice: 650, printMinutes: 35, recipe: { 7: 9, 3: 3 }, packagingCost: 35, laborCost: 75, parts: { 'key-ring': 1 }, personalization: 'A name' },
  { name: 'Headphone Stand', words: 'Minimal Headset Holder', listPrice: 2400, printMinutes: 480, recipe: { 5: 190 }, packagingCost: 150 },
  { name: 'Flexi Axolotl', words: 'Cute Sensory Toy', listPrice: 1200, printMinutes: 110, recipe: { 4: 38 }, packagingCost: 60, type: 'stocked' },
  { name: 'Desk Set', words: 'Fox, Planter & Cable Clips Gift Box', listPrice: 3900, printMinutes: 535, recipe: { 1: 120, 2: 116, 5: 22 }, packagingCost: 160, components: [3, 2, 4], type: 'bundle' },
  { name: 'Spiral Vase', words: 'Twisted Dried Flower Vase', listPrice: 2200, printMinutes: 200, recipe: { 6: 95 }, packagingCost: 160 },
  { name: 'Book Nook', words: 'Shelf Insert Alley Diorama', listPrice: 5400, printMinutes: 1380, recipe: { 3: 420, 5: 140 }, packagingCost: 240, laborCost: 500, parts: { led: 1 } },
];

export const SAMPLE_BARCODE = '0036000291452';

export const DOWNLOAD = {
  listingId: 1_500_900_000,
  title: 'Dragon Egg STL File, Digital Download',
  price: 450,
  digital: true,
};

const spoolId = (index) => `spool-${index}`;
const productId = (index) => `product-${index}`;
// A shop larger than the table repeats it, as numbered editions.
const edition = (name, index, table) =>
  index < table.length ? name : `${name} ${Math.floor(index / table.length) + 1}`;

/** The seller's catalog, and the shop's `offers`: what each listing sells. A free seller has no types or parts. */
export function sampleCatalog({
  createdAt,
  isPro = true,
  products: productCount = DESIGNS.length,
  spoolTypes: spoolCount = SPOOLS.length,
}) {
  const kept = { createdAt, lowStockWeeks: 2 };
  const spoolTypes = Array.from({ length: spoolCount }, (_, index) => {
    const [color, material, brand, swatch, pricePerSpool] = SPOOLS[index % SPOOLS.length];
    return {
      id: spoolId(index),
      ...kept,
      color: edition(color, index, SPOOLS),
      material,
      brand,
      swatch,
      pricePerSpool,
      netGrams: 1000,
      barcodes: index === 0 ? [SAMPLE_BARCODE] : [],
    };
  });

  const designs = Array.from({ length: productCount }, (_, index) => {
    const {
      name,
      words,
      recipe,
      parts = {},
      components = [],
      colors = [],
      shipsFree,
      personalization,
      type,
      ...fields
    } = DESIGNS[index % DESIGNS.length];
    const spoolAt = (spool) =>
      spoolTypes[(Number(spool) + SPOOLS.length * Math.floor(index / DESIGNS.length)) % spoolCount];
    const printed = {
      ...EMPTY_PRODUCT,
      ...fields,
      id: productId(index),
      createdAt,
      name: edition(name, index, DESIGNS),
      recipe: Object.entries(recipe).map(([spool, grams]) => ({ spoolTypeId: spoolAt(spool).id, grams })),
    };
    const proFields =
      type === 'bundle'
        ? {
            type,
            recipe: [],
            printMinutes: null,
            components: components.map((component) => ({ productId: productId(component), qty: 1 })),
          }
        : { type: type ?? printed.type, parts: Object.entries(parts).map(([partId, qty]) => ({ partId, qty })) };
    return {
      product: isPro ? { ...printed, ...proFields } : printed,
      offer: {
        listingId: 1_500_000_000 + index,
        title: `${printed.name}, ${words}`,
        price: printed.listPrice,
        colors: colors.map((spool) => spoolAt(spool).color),
        shipsFree,
        personalization,
      },
    };
  });

  return {
    offers: designs.map(({ offer }) => offer),
    catalog: {
      products: designs.map(({ product }) => product),
      spoolTypes,
      parts: isPro ? PARTS.map((part) => ({ ...part, ...kept })) : [],
      listings: designs.map(({ product, offer }) => ({
        id: String(offer.listingId),
        productId: product.id,
        variations: {},
      })),
      colors: spoolTypes.map(({ id, color }) => ({
        id: variationKey({ name: 'Color', value: color }),
        spoolTypeId: id,
      })),
      machineRate: 0,
    },
  };
}
