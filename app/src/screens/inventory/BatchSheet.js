import { useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';
import ItemField from '../../components/form/ItemField';
import NumberField from '../../components/form/NumberField';
import FormSheet from '../../components/overlay/FormSheet';
import { logBatch } from '../../store/actions/stock';
import { selectStockedProducts } from '../../store/selectors/catalog';
import { useLogMovement } from './useLogMovement';

export default function BatchSheet({ stored, qty = null, onClose }) {
  const products = useSelector(selectStockedProducts);
  const log = useLogMovement();
  const form = useForm({
    defaultValues: { productId: stored?.id ?? (products.length === 1 ? products[0].id : null), qty },
  });

  const save = (values) =>
    log(
      logBatch(
        products.find(({ id }) => id === values.productId),
        values.qty,
      ),
      (batch) => `${batch.qty} × ${batch.name} added to stock`,
    );

  return (
    <FormSheet form={form} title="Printed a batch" submitTitle="Log batch" onSubmit={save} onClose={onClose}>
      <ItemField name="productId" label="Product" placeholder="Choose a product" items={products} required />
      <NumberField
        name="qty"
        kind="count"
        label="How many"
        hint="Their filament and parts come out of stock."
        required
        aboveZero
      />
    </FormSheet>
  );
}
