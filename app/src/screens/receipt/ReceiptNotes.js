import { useDispatch } from 'react-redux';
import Banner from '../../components/Banner';
import { listOf } from '../../domain/format';
import { missingFrom } from '../../domain/receipt';
import { useFormat } from '../../hooks/useFormat';
import { setGoodsReturned } from '../../store/actions/sales';

function notesOn(sale, receipt, format) {
  const { rateUnknown, rate, isCeiling, returnUnknown, overpaid } = receipt;
  if (rateUnknown) {
    const text =
      rate === null
        ? `It was sold in ${sale.currency}. Its own rate comes with the payment, which Etsy has not posted yet.`
        : 'Its ledger entries are in another currency than your books, and currencies are never added.';
    return [{ title: 'This order is left out of your totals', text }];
  }
  return [
    isCeiling &&
      !returnUnknown && {
        title: 'This is not the final figure',
        text: `It still lacks ${listOf(missingFrom(receipt))}.`,
      },
    sale.currency && {
      tone: 'info',
      icon: 'swap-horizontal',
      title: `Sold in ${sale.currency}`,
      text: `The buyer paid ${format.money(sale.grandTotal, sale.currency)}, converted at this order’s own rate of ${format.number(rate, 4)}.`,
    },
    overpaid > 0 && {
      tone: 'info',
      title: 'The payment differs from the order',
      text: `Without tax, your ledger shows ${format.money(overpaid)} more than the order comes to. These figures follow the order.`,
    },
  ].filter(Boolean);
}

export default function ReceiptNotes({ sale, receipt }) {
  const dispatch = useDispatch();
  const format = useFormat();
  const answer = (title, cameBack) => ({ title, onPress: () => dispatch(setGoodsReturned(sale.id, cameBack)) });
  return (
    <>
      {receipt.returnUnknown && (
        <Banner
          title="Did the goods come back?"
          text="This order was refunded after it shipped. Until you say, they count as back in stock."
          actions={[answer('It came back', true), answer('It didn’t come back', false)]}
        />
      )}
      {notesOn(sale, receipt, format).map((note) => (
        <Banner key={note.title} {...note} />
      ))}
    </>
  );
}
