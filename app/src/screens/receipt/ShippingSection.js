import { useState } from 'react';
import AmountRow from '../../components/AmountRow';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Text from '../../components/Text';
import { UNKNOWN } from '../../domain/format';
import { entriesIn } from '../../domain/receiptDetail';
import { useFormat } from '../../hooks/useFormat';
import LabelSheet from './LabelSheet';
import LedgerRow from './LedgerRow';

function describe({ passesThrough, shippingCharged, shippingDifference, labelCost, labelUnknown }, format) {
  if (!passesThrough) {
    if (labelCost === null && !labelUnknown) return 'Nothing was shipped';
    return shippingCharged > 0
      ? 'The buyer’s shipping went back, so the label is a cost'
      : 'Free shipping, so the label is a cost';
  }
  const passed = `Buyer paid ${format.money(shippingCharged)}, passed through`;
  if (!shippingDifference) return passed;
  return `${passed}. The label cost ${format.money(labelCost)}, a difference of ${format.signedMoney(shippingDifference)} that is not in the net profit.`;
}

export default function ShippingSection({ sale, receipt }) {
  const format = useFormat();
  const [isChoosing, setIsChoosing] = useState(false);
  const { shippingCost, labelCost, labelUnknown, passesThrough } = receipt;
  const entries = entriesIn(sale, 'label');
  const LabelRow = entries.length > 0 ? LedgerRow : AmountRow;
  const action =
    labelCost === null ? 'Add the label cost' : sale.label ? 'Change the label' : 'Label matched by time. Change';

  return (
    <>
      <AmountRow
        strong
        label="Shipping"
        badge={labelUnknown && <Badge label="Label not known" icon="alert-circle" tone="warn" />}
        value={labelUnknown ? UNKNOWN : format.money(-shippingCost)}
      />
      <Text tone="muted" className="py-1">
        {describe(receipt, format)}
      </Text>
      {!passesThrough && labelCost !== null && (
        <LabelRow label="Label" value={format.money(-labelCost)} entries={entries} />
      )}
      {sale.source === 'shop' && (
        <Button
          variant={labelUnknown ? 'small' : 'text'}
          title={action}
          onPress={() => setIsChoosing(true)}
          className={`self-start ${labelUnknown ? 'my-1' : '-my-2'}`}
        />
      )}
      {isChoosing && <LabelSheet sale={sale} onClose={() => setIsChoosing(false)} />}
    </>
  );
}
