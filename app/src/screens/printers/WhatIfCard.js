import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import AmountRow from '../../components/AmountRow';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Columns from '../../components/Columns';
import Divider from '../../components/Divider';
import NumberField from '../../components/form/NumberField';
import FormSheet from '../../components/overlay/FormSheet';
import { StepperRow } from '../../components/Stepper';
import Text from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormat } from '../../hooks/useFormat';
import { settingsChanged } from '../../store/slices/settings';
import { MOST_ADDED } from './usePrinterCheck';

export function NewPrinterButton({ plan: { price, hoursPerDay } }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="small"
        icon="pricetag-outline"
        title={price === null ? 'Add the printer’s price' : 'Change price or hours'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <NewPrinterSheet printer={{ price, hoursPerDay }} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function NewPrinterSheet({ printer, onClose }) {
  const dispatch = useDispatch();
  const form = useForm({ defaultValues: printer });
  return (
    <FormSheet
      form={form}
      title="The printer you have in mind"
      onSubmit={(newPrinter) => dispatch(settingsChanged({ newPrinter }))}
      onClose={onClose}
    >
      <Columns>
        <NumberField name="price" kind="money" label="Price" aboveZero />
        <NumberField name="hoursPerDay" kind="hoursADay" label="Hours a day" required aboveZero />
      </Columns>
    </FormSheet>
  );
}

export default function WhatIfCard({ check: { plan, loadFromNow }, words, onStep }) {
  const format = useFormat();
  useAnnouncement(`Load ${words.load(plan.load)}`, { atFirst: false });
  const each = [
    `${format.hours(plan.hoursPerDay, 2)} a day`,
    plan.price !== null && `${format.shortMoney(plan.price)} each`,
  ];
  return (
    <Card>
      <StepperRow
        label="What if you add"
        detail={each.filter(Boolean).join(', ')}
        value={plan.count}
        min={1}
        max={MOST_ADDED}
        onStep={onStep}
      />
      <Divider />
      <View aria-live="polite" className="-mt-1">
        <AmountRow label="Load" value={`${words.load(loadFromNow)} → ${words.load(plan.load)}`} />
        {plan.printersNeeded > 0 && (
          <AmountRow label={`To get under ${words.full}`} value={format.count(plan.printersNeeded, 'more printer')} />
        )}
        {plan.costInPrintHours !== null && (
          <AmountRow label="Costs the profit of" value={`${format.number(plan.costInPrintHours)} print hours`} />
        )}
        <AmountRow label="Pays for itself in" value={words.payback.value} />
        <Text size="xs" tone="muted">
          {words.payback.reason}
        </Text>
      </View>
      <NewPrinterButton plan={plan} />
    </Card>
  );
}
