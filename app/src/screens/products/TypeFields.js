import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useSelector } from 'react-redux';
import AmountRow from '../../components/AmountRow';
import ChipsField from '../../components/form/ChipsField';
import NumberField from '../../components/form/NumberField';
import { useFormat } from '../../hooks/useFormat';
import { useAllows, useOpenPaywall } from '../../hooks/usePlan';
import { selectStock } from '../../store/selectors/stock';

const TYPES = [
  { value: 'made_to_order', label: 'Made to order', hint: 'Each sale uses its filament and parts.' },
  { value: 'stocked', label: 'Stocked', hint: 'You print batches, and each sale takes one from the shelf.' },
  { value: 'bundle', label: 'Bundle', hint: 'A set of your other products, sold as one.' },
];

export default function TypeFields({ stored }) {
  const navigation = useNavigation();
  const format = useFormat();
  const hasTypes = useAllows('productTypes');
  const openPaywall = useOpenPaywall();
  const stock = useSelector((state) => stored && selectStock(state).get(stored.id));
  const { field } = useController({ name: 'type' });

  // A product keeps the type that it was given under Pro.
  const isLocked = (type) => !hasTypes && type !== 'made_to_order' && type !== stored?.type;
  return (
    <>
      <ChipsField
        name="type"
        label="Type"
        hint={TYPES.find(({ value }) => value === field.value).hint}
        options={TYPES.map((type) => ({ ...type, isLocked: isLocked(type.value) }))}
        onChange={(type) => (isLocked(type) ? openPaywall('productTypes') : field.onChange(type))}
      />
      {field.value === 'stocked' &&
        (stock ? (
          <AmountRow
            strong
            label="In stock"
            value={format.number(stock.level)}
            onPress={() => navigation.navigate('StockItem', { itemId: stored.id })}
          />
        ) : (
          <NumberField name="startingCount" kind="count" label="On hand now" />
        ))}
    </>
  );
}
