import { useSelector } from 'react-redux';
import AmountRow from '../../components/AmountRow';
import Badge from '../../components/Badge';
import Text from '../../components/Text';
import { UNKNOWN } from '../../domain/format';
import { feeStack } from '../../domain/receiptDetail';
import { useFormat } from '../../hooks/useFormat';
import { selectCatalog } from '../../store/selectors/basics';
import LedgerRow from './LedgerRow';

export default function FeesSection({ sale, receipt: { feeTotal, feesPending } }) {
  const fees = feeStack(sale, useSelector(selectCatalog));
  const format = useFormat();

  if (feesPending) {
    return (
      <>
        <AmountRow
          strong
          label="Fees"
          badge={<Badge label="Fees not posted yet" icon="time" tone="warn" />}
          value={UNKNOWN}
        />
        <Text tone="muted">They arrive with a later sync. Nothing is estimated.</Text>
      </>
    );
  }
  return (
    <>
      <AmountRow
        strong
        label="Fees"
        badge={fees.length > 0 && <Badge label="From your ledger" icon="checkmark-circle" tone="gain" />}
        value={format.money(-feeTotal)}
      />
      {fees.map(({ key, name, amount, entries }) => (
        <LedgerRow
          key={key}
          label={name}
          value={format.signedMoney(amount)}
          tone={amount > 0 ? 'gain' : 'ink'}
          entries={entries}
        />
      ))}
      {sale.source === 'manual' && <Text tone="muted">None. Booth and card fees go under Expenses.</Text>}
    </>
  );
}
