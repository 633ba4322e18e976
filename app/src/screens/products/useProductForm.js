import isEqual from 'fast-deep-equal';
import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { useNotify } from '../../components/overlay/NoticeHost';
import { EMPTY_PRODUCT } from '../../domain/costing';
import { productFrom, recipeFromScan } from '../../domain/products';
import { drawsOn, isOnListing, nameFromTitle } from '../../domain/saleLines';
import { findItem } from '../../domain/stock';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useAllows } from '../../hooks/usePlan';
import { linkListing, settleListingVariation } from '../../store/actions/catalog';
import { saveStockedItem } from '../../store/actions/stock';
import { selectListings } from '../../store/selectors/catalog';
import { useCorrectionOffer } from '../listings/useCorrectionOffer';
import { useSlicerScan } from '../scan/useSlicerScan';

export const BLANK_COMPONENT = { productId: null, qty: 1 };
export const BLANK_FILAMENT = { spoolTypeId: null, grams: null };

function startingPoint({ stored, original, listing, variation, hasTypes }) {
  if (stored) return stored;
  const proParts = hasTypes ? {} : { type: EMPTY_PRODUCT.type, parts: [], components: [] };
  if (original) return { ...original, ...proParts, name: `${original.name}, ${variation?.value ?? 'copy'}` };
  return listing
    ? { ...EMPTY_PRODUCT, name: nameFromTitle(listing.title), listPrice: listing.unitPrice }
    : EMPTY_PRODUCT;
}

const makeUp = ({ name, listPrice, type, ...rest }) => rest;

/** The form for a new product, a `stored` one, a copy, or one for a listing or one of its variations. */
export function useProductForm(stored, { copyOf, listingId, variation: variationKey }) {
  const dispatch = useDispatch();
  const notify = useNotify();
  const offerCorrection = useCorrectionOffer();
  const original = useSelector((state) => findItem(state.catalog, copyOf));
  const listing = useSelector((state) => listingId && selectListings(state).find(({ id }) => id === listingId));
  const variation = listing?.variations.find(({ key }) => key === variationKey);

  const start = productFrom(
    startingPoint({ stored, original, listing, variation, hasTypes: useAllows('productTypes') }),
  );
  const form = useForm({
    mode: 'onTouched',
    defaultValues: {
      ...start,
      recipe: start.recipe.length > 0 ? start.recipe : [BLANK_FILAMENT],
      components: start.components.length > 0 ? start.components : [BLANK_COMPONENT],
      startingCount: null,
    },
  });
  const leave = useLeaveGuard(form.formState.isDirty);

  const scan = useSlicerScan((result) => {
    form.setValue('recipe', recipeFromScan(form.getValues('recipe'), result), { shouldDirty: true });
    if (result.minutes !== null) form.setValue('printMinutes', result.minutes, { shouldDirty: true });
  });

  const save = form.handleSubmit((values) => {
    const product = productFrom(values);
    const startingCount = product.type === 'stocked' ? values.startingCount : null;
    const { id } = dispatch(saveStockedItem('products', { ...product, id: stored?.id, startingCount }));
    if (listing)
      dispatch(
        variation ? settleListingVariation(listing.id, variation, { productId: id }) : linkListing(listing.id, id),
      );
    leave();
    notify(`${product.name} saved`);
    if (listing)
      offerCorrection((line) => isOnListing(line, listing.id) && line.productId === listing.product?.id && !variation);
    else if (stored && !isEqual(makeUp(start), makeUp(product))) offerCorrection(drawsOn(id));
  });

  return { form, listing, scan, save, leave };
}
