import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import Columns from '../../components/Columns';
import ItemField from '../../components/form/ItemField';
import NumberField from '../../components/form/NumberField';
import { SwitchField } from '../../components/form/SwitchRow';
import FormSheet from '../../components/overlay/FormSheet';
import Sheet from '../../components/overlay/Sheet';
import Text from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { logFailedPrint } from '../../store/actions/stock';
import { selectProductsWithRecipes } from '../../store/selectors/catalog';
import { useLogMovement } from './useLogMovement';

export default function FailedPrintSheet({ onClose }) {
  const navigation = useNavigation();
  const products = useSelector(selectProductsWithRecipes);
  const format = useFormat();
  const log = useLogMovement();
  const form = useForm({
    defaultValues: { productId: products.length === 1 ? products[0].id : null, qty: 1, progress: 1, lostParts: false },
  });
  const productId = useWatch({ control: form.control, name: 'productId' });
  const product = products.find(({ id }) => id === productId);

  function addProduct() {
    onClose();
    navigation.navigate('ProductForm');
  }

  if (products.length === 0) {
    return (
      <Sheet title="Failed print" onClose={onClose}>
        <Text tone="muted">A failed print uses up a product’s filament, and none of your products has any yet.</Text>
        <Button icon="add" title="Add a product" onPress={addProduct} />
      </Sheet>
    );
  }
  const save = (values) =>
    log(logFailedPrint({ ...values, product }), ({ cost }) => `Failed print logged. It cost ${format.money(cost)}.`);
  return (
    <FormSheet form={form} title="Failed print" submitTitle="Log failed print" onSubmit={save} onClose={onClose}>
      <ItemField name="productId" label="Product" placeholder="Choose a product" items={products} required />
      <Columns>
        <NumberField name="qty" kind="count" label="How many" required aboveZero />
        <NumberField name="progress" kind="percent" label="How far it got" required aboveZero />
      </Columns>
      {product?.parts.length > 0 && <SwitchField name="lostParts" label="Its parts were lost too" />}
    </FormSheet>
  );
}
