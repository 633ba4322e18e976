import { useSelector } from 'react-redux';
import AmountRow from '../../components/AmountRow';
import Card from '../../components/Card';
import { lineName } from '../../domain/saleLines';
import { useFormat } from '../../hooks/useFormat';
import { selectCatalog } from '../../store/selectors/basics';

const describe = (line, catalog) =>
  `${line.qty} × ${[lineName(line, catalog), ...(line.variations ?? []).map(({ value }) => value)].join(', ')}`;

export default function RevenueSection({ sale, receipt: { revenue, items, discount, giftWrap, withheld } }) {
  const catalog = useSelector(selectCatalog);
  const format = useFormat();
  return (
    <>
      <AmountRow strong label="Revenue" value={format.money(revenue)} />
      {sale.lines.map((line, at) => (
        <AmountRow key={line.id} label={describe(line, catalog)} value={format.money(items[at])} />
      ))}
      {discount !== 0 && <AmountRow label="Coupon" value={format.money(-discount)} />}
      {withheld > 0 && (
        <AmountRow label="Kept back by Etsy, such as tax in the price" value={format.money(-withheld)} />
      )}
      {giftWrap !== 0 && <AmountRow label="Gift wrap" value={format.money(giftWrap)} />}
    </>
  );
}

/** What was sold, in its own currency, for an order that has no rate yet. */
export function UnconvertedItems({ sale }) {
  const catalog = useSelector(selectCatalog);
  const format = useFormat();
  return (
    <Card title="As it was sold" tight>
      {sale.lines.map((line) => (
        <AmountRow
          key={line.id}
          label={describe(line, catalog)}
          value={`${format.money(line.unitPrice, sale.currency)} each`}
        />
      ))}
      <AmountRow strong label="Buyer paid" value={format.money(sale.grandTotal, sale.currency)} />
    </Card>
  );
}
