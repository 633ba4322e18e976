import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button';
import NumberField from '../../components/form/NumberField';
import IconTile from '../../components/IconTile';
import FormSheet from '../../components/overlay/FormSheet';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { chooseLabel } from '../../store/actions/sales';
import { selectLabelChoices } from '../../store/selectors/sales';

const AT_FIRST = 4;

export default function LabelSheet({ sale, onClose }) {
  const dispatch = useDispatch();
  const format = useFormat();
  const labels = useSelector((state) => selectLabelChoices(state, sale));
  const form = useForm({ defaultValues: { amount: sale.label?.amount ?? null } });
  const [shown, setShown] = useState(AT_FIRST);

  function choose(label) {
    onClose();
    dispatch(chooseLabel(sale.id, label));
  }

  return (
    <FormSheet
      form={form}
      title="Label cost"
      submitTitle="Use this amount"
      onSubmit={choose}
      onClose={onClose}
      extra={sale.label && <Button variant="text" title="Clear my choice" onPress={() => choose(null)} />}
    >
      <View>
        <Text tone="muted">
          {labels.length > 0
            ? 'Etsy does not say which label is whose. These were bought nearest to shipping.'
            : 'Your ledger has no unassigned label from after this order.'}
        </Text>
        {labels.slice(0, shown).map(({ id, at, cost }) => (
          <Row
            key={id}
            left={<IconTile icon="pricetag" tone="info" />}
            title={format.moment(at)}
            detail={`Label ${id}`}
            value={format.money(cost)}
            onPress={() => choose({ id })}
          />
        ))}
        {labels.length > shown && <Button variant="text" title="Show more" onPress={() => setShown(shown * 3)} />}
      </View>
      <NumberField
        name="amount"
        kind="money"
        label="Label bought elsewhere"
        hint="Enter 0 if it was picked up."
        required
      />
    </FormSheet>
  );
}
