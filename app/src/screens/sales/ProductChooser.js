import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button';
import NumberField from '../../components/form/NumberField';
import TextField from '../../components/form/TextField';
import FormSheet from '../../components/overlay/FormSheet';
import { Choices } from '../../components/overlay/PickerSheet';
import Text from '../../components/Text';
import { EMPTY_PRODUCT } from '../../domain/costing';
import { useFormat } from '../../hooks/useFormat';
import { saveItem } from '../../store/actions/catalog';
import { selectRecentProducts } from '../../store/selectors/catalog';

/** Just enough of a product to sell it, for a seller with a customer waiting. */
function BareProductSheet({ onSaved, onClose }) {
  const dispatch = useDispatch();
  const form = useForm({ defaultValues: { name: '', listPrice: null } });
  const save = ({ name, listPrice }) =>
    onSaved(dispatch(saveItem('products', { ...EMPTY_PRODUCT, name: name.trim(), listPrice })));
  return (
    <FormSheet form={form} title="New product" submitTitle="Add to sale" onSubmit={save} onClose={onClose}>
      <TextField name="name" label="Name" required="Give it a name" />
      <NumberField
        name="listPrice"
        kind="money"
        label="List price"
        required
        hint="Add what it costs to make later, and this sale’s profit is filled in."
      />
    </FormSheet>
  );
}

export default function ProductChooser({ onChoose }) {
  const products = useSelector(selectRecentProducts);
  const format = useFormat();
  const [isCreating, setIsCreating] = useState(false);
  return (
    <View className="gap-2">
      {products.length === 0 && (
        <Text tone="muted">You have no products yet. A name and a price are enough to start.</Text>
      )}
      <Choices items={products} atFirst={5} priceOf={({ listPrice }) => format.money(listPrice)} onPick={onChoose} />
      <Button variant="tinted" icon="add" title="New product" onPress={() => setIsCreating(true)} />
      {isCreating && <BareProductSheet onSaved={onChoose} onClose={() => setIsCreating(false)} />}
    </View>
  );
}
