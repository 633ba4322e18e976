import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { drawsOn } from '../../domain/saleLines';
import { saveStockedItem } from '../../store/actions/stock';
import { useCorrectionOffer } from '../listings/useCorrectionOffer';

const PRICE_FIELDS = ['pricePerSpool', 'netGrams', 'packPrice', 'packSize'];

/** The form of a spool type or part. A changed price may have been a slip, so saving offers to correct past sales. */
export function useSupplyForm(table, { stored, blank, onSaved }) {
  const dispatch = useDispatch();
  const offerCorrection = useCorrectionOffer();
  const form = useForm({ defaultValues: stored ?? blank });

  function save(fields) {
    const item = dispatch(saveStockedItem(table, fields));
    onSaved?.(item, fields.startingCount);
    if (stored && PRICE_FIELDS.some((field) => stored[field] !== item[field])) offerCorrection(drawsOn(item.id));
  }
  return { form, save };
}
