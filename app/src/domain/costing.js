// What one unit of a product costs and uses. `catalog` is { products, spoolTypes, parts, listings, colors, machineRate }.
import { indexById } from './collections';
import { roundMoney, sum } from './money';

export const COST_PARTS = {
  filament: 'Filament',
  parts: 'Parts',
  packaging: 'Packaging',
  labor: 'Labor',
  machine: 'Machine',
};

export const EMPTY_PRODUCT = {
  name: '',
  type: 'made_to_order',
  listPrice: null,
  printMinutes: null,
  packagingCost: null,
  laborCost: null,
  partsCost: null,
  recipe: [],
  parts: [],
  components: [],
};

export const spoolName = (spoolType) => [spoolType.color, spoolType.material].filter(Boolean).join(' ');

export const filamentCost = (spoolType, grams) => (grams * spoolType.pricePerSpool) / spoolType.netGrams;
export const partCost = (part, qty) => (qty * part.packPrice) / part.packSize;

/** The recipe row that gives a product its color: the heaviest. */
const mainFilament = (product) =>
  product.recipe.reduce((main, row) => (main && main.grams >= row.grams ? main : row), null);

/** The filament and parts that printing one unit takes, as [{ itemId, amount }]. */
export const materialsOf = (product) => [
  ...product.recipe.map(({ spoolTypeId, grams }) => ({ itemId: spoolTypeId, amount: grams })),
  ...product.parts.map(({ partId, qty }) => ({ itemId: partId, amount: qty })),
];

function inColor(product, spoolTypeId) {
  const main = mainFilament(product);
  return { ...product, recipe: product.recipe.map((row) => (row === main ? { ...row, spoolTypeId } : row)) };
}

const withoutZeros = (cost) => Object.fromEntries(Object.entries(cost).filter(([, amount]) => amount));

function printedUnit(product, catalog) {
  const { recipe, parts, packagingCost, laborCost, partsCost, printMinutes } = product;
  const isCosted = recipe.length + parts.length > 0 || [packagingCost, laborCost, partsCost].some(Number.isFinite);
  const cost = {
    filament: sum(recipe, (row) => filamentCost(indexById(catalog.spoolTypes).get(row.spoolTypeId), row.grams)),
    parts: (partsCost ?? 0) + sum(parts, (row) => partCost(indexById(catalog.parts).get(row.partId), row.qty)),
    packaging: packagingCost,
    labor: laborCost,
    machine: (catalog.machineRate * (printMinutes ?? 0)) / 60,
  };
  return {
    printMinutes,
    cost: isCosted ? withoutZeros(cost) : null,
    uses: product.type === 'stocked' ? [{ itemId: product.id, amount: 1 }] : materialsOf(product),
  };
}

function bundleUnit(bundle, catalog, spoolTypeId) {
  const components = bundle.components.map(({ productId, qty }) => ({
    qty,
    ...unitOf(indexById(catalog.products).get(productId), catalog, spoolTypeId),
  }));
  const allKnow = (field) => components.length > 0 && components.every((component) => component[field] !== null);
  const totalOf = (part) =>
    sum(components, ({ cost, qty }) => (cost[part] ?? 0) * qty) +
    (part === 'packaging' ? (bundle.packagingCost ?? 0) : 0);
  return {
    printMinutes: allKnow('printMinutes') ? sum(components, ({ printMinutes, qty }) => printMinutes * qty) : null,
    cost: allKnow('cost')
      ? withoutZeros(Object.fromEntries(Object.keys(COST_PARTS).map((part) => [part, totalOf(part)])))
      : null,
    uses: components.flatMap(({ uses, qty }) => uses.map(({ itemId, amount }) => ({ itemId, amount: amount * qty }))),
  };
}

/**
 * One unit as a sale line freezes it: { name, printMinutes, cost, uses }. Time and cost are null when not known.
 * `spoolTypeId` prints the main filament in another color.
 */
export function unitOf(product, catalog, spoolTypeId) {
  if (product.type === 'bundle') return { name: product.name, ...bundleUnit(product, catalog, spoolTypeId) };
  return { name: product.name, ...printedUnit(spoolTypeId ? inColor(product, spoolTypeId) : product, catalog) };
}

/** What `qty` units cost, rounded once, or null. */
export const costOfUnits = (unit, qty = 1) => (unit?.cost ? roundMoney(sum(Object.values(unit.cost)) * qty) : null);

/** Whether `product` is the item `id`, or is made with it at any depth. A bundle may not contain itself. */
export const contains = (product, id, catalog) =>
  product.id === id ||
  materialsOf(product).some(({ itemId }) => itemId === id) ||
  product.components.some(({ productId }) => contains(indexById(catalog.products).get(productId), id, catalog));

/** The color of a spool type, of a product's main filament, or of a bundle's first product. */
export function swatchOf(item, catalog) {
  if (item.swatch) return item.swatch;
  const [component] = item.components;
  if (component) return swatchOf(indexById(catalog.products).get(component.productId), catalog);
  return indexById(catalog.spoolTypes).get(mainFilament(item)?.spoolTypeId)?.swatch;
}
