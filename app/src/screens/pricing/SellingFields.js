import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Chips from '../../components/Chips';
import Divider from '../../components/Divider';
import ChipsField from '../../components/form/ChipsField';
import Field from '../../components/form/Field';
import NumberField from '../../components/form/NumberField';
import Text from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { selectShopFees } from '../../store/selectors/pricing';
import FeesSheet from './FeesSheet';
import { feesSource, feesText } from './feeWords';

const OTHER = 'other';
const MARGINS = [0.3, 0.4, 0.5, 0.6];
const CHANNELS = [
  { value: 'shop', label: 'On Etsy' },
  { value: 'in_person', label: 'In person' },
];
const SHIPPING = [
  { value: false, label: 'Buyer pays' },
  { value: true, label: 'Free shipping' },
];

function MarginField() {
  const { setValue } = useFormContext();
  const margin = useWatch({ name: 'margin' });
  const format = useFormat();
  const [isTyped, setIsTyped] = useState(false);
  const options = [
    ...MARGINS.map((value) => ({ value, label: format.percent(value) })),
    { value: OTHER, label: 'Other' },
  ];

  function choose(value) {
    setIsTyped(value === OTHER);
    if (value !== OTHER) setValue('margin', value, { shouldValidate: true });
  }

  return (
    <>
      <Field label="Target margin">
        <Chips fill label="Target margin" options={options} value={isTyped ? OTHER : margin} onChange={choose} />
      </Field>
      {isTyped && <NumberField name="margin" kind="percent" label="Your margin" required />}
    </>
  );
}

function ShopFees() {
  const fees = useSelector(selectShopFees);
  const format = useFormat();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text weight="semibold">{`Fees: ${feesText(fees, format)}`}</Text>
        <Text size="xs" tone="muted">
          {feesSource(fees, format)}
        </Text>
      </View>
      <Button variant="text" title="Edit" about="fees" onPress={() => setIsEditing(true)} />
      {isEditing && <FeesSheet onClose={() => setIsEditing(false)} />}
    </View>
  );
}

export default function SellingFields() {
  const [channel, freeShipping] = useWatch({ name: ['channel', 'freeShipping'] });
  return (
    <Card>
      <MarginField />
      <ChipsField
        name="channel"
        label="Sold"
        options={CHANNELS}
        hint={channel !== 'shop' && 'With no marketplace fees.'}
      />
      {channel === 'shop' && (
        <>
          <ChipsField name="freeShipping" label="Shipping" options={SHIPPING} />
          <NumberField
            name="shipping"
            kind="money"
            label={freeShipping ? 'Label cost' : 'Shipping charged'}
            hint={!freeShipping && 'It passes through, but Etsy takes its fees on it.'}
          />
          <Divider />
          <ShopFees />
        </>
      )}
    </Card>
  );
}
