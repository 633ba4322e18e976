// The pricing calculator's form, worked out by the same rules that will cost the saved product.
import { costOfUnits, EMPTY_PRODUCT, unitOf } from './costing';
import { usable } from './fields';
import { IN_PERSON, suggestPrice } from './pricing';
import { productFrom } from './products';

export const KILO = 1000;

/** The product that the form describes, printed from the given spool type. */
export const calculatedProduct = (values, spoolTypeId) =>
  productFrom({ ...EMPTY_PRODUCT, ...values, recipe: [{ spoolTypeId, grams: values.grams }] });

function whatIsMissing(values, { cost, spoolType, shipping }) {
  const typed = [
    values.grams,
    values.printMinutes,
    values.packagingCost,
    values.laborCost,
    values.partsCost,
    values.margin,
    spoolType.pricePerSpool,
    shipping,
  ];
  if (typed.some((value) => value !== null && usable(value) === null)) return 'readable';
  if (values.grams > 0 && spoolType.pricePerSpool === null) return 'filamentPrice';
  if (cost === null) return 'cost';
  if (values.margin === null) return 'margin';
  return values.channel === 'shop' && values.freeShipping && shipping === null ? 'label' : null;
}

/** { fees, unit, missing, outcome }. With nothing `missing`, no outcome means that the margin cannot be reached. */
export function calculate(values, catalog, shopFees) {
  const typedSpool = { id: 'typed', netGrams: KILO, pricePerSpool: values.pricePerKilo };
  const spoolType = catalog.spoolTypes.find(({ id }) => id === values.spoolTypeId) ?? typedSpool;
  const unit = unitOf(calculatedProduct(values, spoolType.id), { ...catalog, spoolTypes: [spoolType] });
  const cost = costOfUnits(unit);

  const isShop = values.channel === 'shop';
  const fees = isShop ? shopFees : IN_PERSON;
  const shipping = isShop ? values.shipping : null;
  const missing = whatIsMissing(values, { cost, spoolType, shipping });
  const postage = { [values.freeShipping ? 'labelCost' : 'shippingCharged']: shipping ?? 0 };
  return {
    fees,
    unit,
    missing,
    outcome: missing ? null : suggestPrice({ cost, fees, margin: values.margin, ...postage }),
  };
}
