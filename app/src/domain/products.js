// A product as its form and its row in the list see it.
import { costOfUnits, EMPTY_PRODUCT, unitOf } from './costing';
import { usable } from './fields';
import { IN_PERSON, outcomeAt, scaledTo } from './pricing';

const complete = (rows, idField, amountField) => rows.filter((row) => row[idField] && row[amountField] > 0);

/** The product that a form describes so far. Unfinished rows, and whatever its type has no use for, are left out. */
export function productFrom(values) {
  const { name, type, listPrice, packagingCost } = values;
  const common = {
    ...EMPTY_PRODUCT,
    name: name.trim(),
    type,
    listPrice: usable(listPrice),
    packagingCost: usable(packagingCost),
  };
  if (type === 'bundle') return { ...common, components: complete(values.components, 'productId', 'qty') };
  return {
    ...common,
    printMinutes: usable(values.printMinutes),
    laborCost: usable(values.laborCost),
    partsCost: usable(values.partsCost),
    recipe: complete(values.recipe, 'spoolTypeId', 'grams'),
    parts: complete(values.parts, 'partId', 'qty'),
  };
}

/** { cost, outcome }: what one costs, and where its list price goes under some fees. Null is not known. */
export function productFigures(product, catalog, fees = IN_PERSON) {
  const cost = costOfUnits(unitOf(product, catalog));
  return {
    cost,
    outcome: cost === null || !product.listPrice ? null : outcomeAt(product.listPrice, { cost, fees }),
  };
}

/** Whether a form has a weight that no spool prices yet, so that its cost so far would be too low. */
export const lacksSpool = ({ type, recipe }) =>
  type !== 'bundle' && recipe.some(({ spoolTypeId, grams }) => grams > 0 && !spoolTypeId);

/** A recipe with a scan's weights, keeping the spools already chosen. A lone total is shared as the recipe had it. */
export function recipeFromScan(recipe, { grams, colors }) {
  if (grams === null) return recipe;
  const weighed = recipe.filter((row) => row.grams > 0);
  const rows = colors.length > 1 || weighed.length === 0 ? recipe : weighed;
  const shares = [colors, weighed.map((row) => row.grams)].find((weights) => weights.length > 1) ?? [grams];
  return scaledTo(grams, shares).map((weight, at) => ({ spoolTypeId: rows[at]?.spoolTypeId ?? null, grams: weight }));
}
