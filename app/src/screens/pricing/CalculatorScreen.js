import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useSelector, useStore } from 'react-redux';
import Button from '../../components/Button';
import { useNotify } from '../../components/overlay/NoticeHost';
import Screen from '../../components/Screen';
import { calculate } from '../../domain/calculator';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { selectSpoolTypes } from '../../store/selectors/catalog';
import { selectShopFees } from '../../store/selectors/pricing';
import { useSlicerScan } from '../scan/useSlicerScan';
import CostFields from './CostFields';
import { PriceHero, PriceWorking, SaveButton, withoutPrice } from './PriceResult';
import SaveProductSheet from './SaveProductSheet';
import SellingFields from './SellingFields';

const TYPICAL_PRICE_PER_KILO = 2000;

const BLANK = {
  pricePerKilo: TYPICAL_PRICE_PER_KILO,
  grams: null,
  printMinutes: null,
  packagingCost: null,
  laborCost: null,
  partsCost: null,
  margin: 0.4,
  channel: 'shop',
  freeShipping: false,
  shipping: null,
};

export default function CalculatorScreen() {
  const store = useStore();
  const notify = useNotify();
  const [firstSpoolType] = useSelector(selectSpoolTypes);
  const form = useForm({ mode: 'onTouched', defaultValues: { ...BLANK, spoolTypeId: firstSpoolType?.id ?? null } });
  const [priced, setPriced] = useState(null);

  // Typed figures are quick to type again, but a scan may have been one of the free three.
  const [holdsScan, setHoldsScan] = useState(false);
  useLeaveGuard(holdsScan);

  function noteSaved(spoolTypeId) {
    form.setValue('spoolTypeId', spoolTypeId);
    setHoldsScan(false);
  }

  const scan = useSlicerScan(({ grams, minutes }) => {
    setHoldsScan(true);
    if (grams !== null) form.setValue('grams', grams, { shouldValidate: true });
    if (minutes !== null) form.setValue('printMinutes', minutes, { shouldValidate: true });
  });

  const save = form.handleSubmit((values) => {
    const result = calculate(values, store.getState().catalog, selectShopFees(store.getState()));
    if (result.outcome) setPriced({ ...values, listPrice: result.outcome.price });
    else notify(withoutPrice(result));
  });

  return (
    <FormProvider {...form}>
      <Screen title="Pricing calculator" footer={<SaveButton onPress={save} />}>
        <PriceHero />
        <Button variant="tinted" icon="scan" title="Scan slicer" onPress={scan} />
        <CostFields />
        <SellingFields />
        <PriceWorking />
      </Screen>
      {priced && <SaveProductSheet priced={priced} onSaved={noteSaved} onClose={() => setPriced(null)} />}
    </FormProvider>
  );
}
