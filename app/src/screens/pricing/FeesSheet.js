import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button';
import Columns from '../../components/Columns';
import NumberField from '../../components/form/NumberField';
import FormSheet from '../../components/overlay/FormSheet';
import Text from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { selectAutomaticFees, selectShopFees } from '../../store/selectors/pricing';
import { settingsChanged } from '../../store/slices/settings';
import { feesSource, feesText } from './feeWords';

export default function FeesSheet({ onClose }) {
  const dispatch = useDispatch();
  const format = useFormat();
  const { rate, fixed, source } = useSelector(selectShopFees);
  const automatic = useSelector(selectAutomaticFees);
  const form = useForm({ defaultValues: { rate, fixed } });
  const setOwnFees = (ownFees) => dispatch(settingsChanged({ ownFees }));

  function goAutomatic() {
    onClose();
    setOwnFees(null);
  }

  return (
    <FormSheet
      form={form}
      title="Fees for pricing"
      submitTitle="Use my figures"
      onSubmit={setOwnFees}
      onClose={onClose}
      extra={source === 'own' && <Button variant="text" title="Go back to automatic" onPress={goAutomatic} />}
    >
      <Text tone="muted">{`Automatic: ${feesText(automatic, format)}. ${feesSource(automatic, format)}. Receipts always use your ledger.`}</Text>
      <Columns>
        <NumberField name="rate" kind="percent" label="Fee rate" required />
        <NumberField name="fixed" kind="money" label="Fixed, per order" required />
      </Columns>
    </FormSheet>
  );
}
