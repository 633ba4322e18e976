import AmountRow from '../../components/AmountRow';
import Text from '../../components/Text';
import { entriesIn } from '../../domain/receiptDetail';
import { useFormat } from '../../hooks/useFormat';
import LedgerRow from './LedgerRow';

export default function RefundSection({
  sale,
  receipt: { refund, refunded, fullyRefunded, neverCharged, shippingCharged },
}) {
  const format = useFormat();
  const entries = entriesIn(sale, 'refund');
  const withoutEntries = neverCharged
    ? 'The order was canceled before the buyer was charged.'
    : 'No refund has left your ledger. Etsy may have paid it, or may post it later.';
  return (
    <>
      <AmountRow strong label="Refunds" value={format.money(-refund)} />
      {entries.length === 0 ? (
        <Text tone="muted">{withoutEntries}</Text>
      ) : (
        <LedgerRow label="Returned to the buyer" value={format.money(-refunded)} entries={entries} />
      )}
      {fullyRefunded && !neverCharged && shippingCharged > 0 && (
        <AmountRow label="Less the shipping they had paid" value={format.signedMoney(shippingCharged)} />
      )}
    </>
  );
}
