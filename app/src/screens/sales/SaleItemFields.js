import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Columns from '../../components/Columns';
import Field from '../../components/form/Field';
import NumberField from '../../components/form/NumberField';
import IconButton from '../../components/IconButton';
import ItemPicture from '../../components/ItemPicture';
import Row from '../../components/Row';
import Stepper from '../../components/Stepper';
import { findItem } from '../../domain/stock';

export default function SaleItemFields({ name, productId, onRemove }) {
  const product = useSelector((state) => findItem(state.catalog, productId));
  const { field: qty } = useController({ name: `${name}.qty` });
  return (
    <View className="rounded-lg border border-rule px-3 pb-3">
      <Row
        left={<ItemPicture id={productId} />}
        title={product.name}
        right={
          <View className="-my-1 -mr-2">
            <IconButton
              icon="trash-outline"
              size={20}
              tone="muted"
              label={`Remove ${product.name}`}
              onPress={onRemove}
            />
          </View>
        }
      />
      <Columns>
        <Field label="Quantity">
          <Stepper
            label={`Quantity of ${product.name}`}
            min={1}
            value={qty.value}
            onStep={(step) => qty.onChange(qty.value + step)}
          />
        </Field>
        <NumberField name={`${name}.unitPrice`} kind="money" label="Price each" required />
      </Columns>
    </View>
  );
}
