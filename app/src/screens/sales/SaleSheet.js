import { useState } from 'react';
import { FormProvider, useFieldArray, useForm, useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button';
import Columns from '../../components/Columns';
import DateField from '../../components/form/DateField';
import NumberField from '../../components/form/NumberField';
import { undoWith, useNotify } from '../../components/overlay/NoticeHost';
import Sheet from '../../components/overlay/Sheet';
import SectionTitle from '../../components/SectionTitle';
import Wrap from '../../components/Wrap';
import { totalOfItems } from '../../domain/manualSale';
import { receiptOf } from '../../domain/receipt';
import { useFormat } from '../../hooks/useFormat';
import { deleteSale, saveManualSale } from '../../store/actions/sales';
import { selectToday } from '../../store/selectors/basics';
import ProductChooser from './ProductChooser';
import SaleItemFields from './SaleItemFields';

const valuesOf = (sale, today) => ({
  day: sale?.day ?? today,
  items: sale?.lines.map(({ productId, qty, unitPrice }) => ({ productId, qty, unitPrice })) ?? [],
  shippingCharged: sale?.shippingCharged || null,
  shippingCost: sale?.label?.amount ?? null,
});

function SaveButton(props) {
  const total = totalOfItems(useWatch({ name: 'items' }));
  const format = useFormat();
  return <Button title={total === null ? 'Save' : `Save · ${format.money(total)}`} {...props} />;
}

/** Quick Sale: a product, then Save. With a `sale`, it edits that one. */
export default function SaleSheet({ sale, onClose }) {
  const dispatch = useDispatch();
  const notify = useNotify();
  const format = useFormat();
  const form = useForm({ defaultValues: valuesOf(sale, useSelector(selectToday)) });
  const { fields: items, append, remove } = useFieldArray({ control: form.control, name: 'items' });
  const [isAdding, setIsAdding] = useState(false);
  const [hasDetails, setHasDetails] = useState(Boolean(sale));
  const { isDirty, isSubmitting } = form.formState;

  function add(product) {
    const at = items.findIndex(({ productId }) => productId === product.id);
    if (at < 0) append({ productId: product.id, qty: 1, unitPrice: product.listPrice }, { shouldFocus: false });
    else form.setValue(`items.${at}.qty`, form.getValues(`items.${at}.qty`) + 1, { shouldDirty: true });
    setIsAdding(false);
  }

  const save = form.handleSubmit((values) => {
    onClose();
    const saved = dispatch(saveManualSale({ ...values, id: sale?.id }));
    const { net, costUnknown } = receiptOf(saved);
    const outcome = costUnknown ? 'It needs a cost.' : `Net profit ${format.money(net)}.`;
    notify(`Sale saved. ${outcome}`, sale ? undefined : undoWith(() => dispatch(deleteSale(saved))));
  });

  return (
    <Sheet title={sale ? 'Edit sale' : 'Quick sale'} hasChanges={isDirty} onClose={onClose}>
      <FormProvider {...form}>
        {items.map(({ id, productId }, at) => (
          <SaleItemFields key={id} name={`items.${at}`} productId={productId} onRemove={() => remove(at)} />
        ))}
        {isAdding && (
          <SectionTitle
            title="Add which product?"
            aside={<Button variant="text" title="Cancel" onPress={() => setIsAdding(false)} />}
            className="-mb-2"
          />
        )}
        {isAdding || items.length === 0 ? (
          <ProductChooser onChoose={add} />
        ) : (
          <Wrap className="justify-between">
            <Button variant="text" icon="add" title="Another item" onPress={() => setIsAdding(true)} />
            {!hasDetails && (
              <Button
                variant="text"
                icon="calendar-outline"
                title="Date and shipping"
                onPress={() => setHasDetails(true)}
              />
            )}
          </Wrap>
        )}
        {hasDetails && (
          <>
            <DateField name="day" label="Date" />
            <Columns>
              <NumberField name="shippingCharged" kind="money" label="Shipping charged" />
              <NumberField name="shippingCost" kind="money" label="Shipping cost" />
            </Columns>
          </>
        )}
        {items.length > 0 && <SaveButton disabled={isSubmitting} onPress={save} />}
      </FormProvider>
    </Sheet>
  );
}
