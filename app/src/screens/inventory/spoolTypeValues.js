import { SWATCHES } from '../../constants/theme';
import { DEFAULT_LOW_STOCK_WEEKS } from '../../domain/stock';

export const BLANK_SPOOL_TYPE = {
  color: '',
  material: 'PLA',
  brand: '',
  swatch: null,
  pricePerSpool: null,
  netGrams: 1000,
  barcodes: [],
  lowStockWeeks: DEFAULT_LOW_STOCK_WEEKS,
  startingCount: 1,
};

// prettier-ignore
const OTHER_NAMES = {
  grey: 'gray', charcoal: 'black', ivory: 'white', cream: 'white', tan: 'beige', wood: 'brown', copper: 'brown',
  mint: 'green', cyan: 'teal', turquoise: 'teal', violet: 'purple', lilac: 'purple', magenta: 'pink', transparent: 'clear',
  schwarz: 'black', weiß: 'white', weiss: 'white', grau: 'gray', rot: 'red', gelb: 'yellow', grün: 'green', blau: 'blue',
};

/** The ring's color: the seller's choice, or else the last color word in the name. */
export function swatchFor({ swatch, color }) {
  const words = color
    .toLowerCase()
    .split(/[^a-zßü]+/)
    .map((word) => OTHER_NAMES[word] ?? word);
  return swatch ?? words.findLast((word) => Object.keys(SWATCHES).includes(word)) ?? 'gray';
}

export const spoolTypeFrom = (values) => ({
  ...values,
  color: values.color.trim(),
  material: values.material.trim(),
  brand: values.brand.trim(),
  swatch: swatchFor(values),
});
