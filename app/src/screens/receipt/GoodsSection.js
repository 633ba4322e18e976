import { useDispatch } from 'react-redux';
import AmountRow from '../../components/AmountRow';
import Badge from '../../components/Badge';
import SwitchRow from '../../components/form/SwitchRow';
import Text from '../../components/Text';
import { UNKNOWN } from '../../domain/format';
import { goodsCameBack } from '../../domain/receipt';
import { useFormat } from '../../hooks/useFormat';
import { setGoodsReturned } from '../../store/actions/sales';
import GoodsLine from './GoodsLine';

function ReturnSwitch({ sale, isCancelled }) {
  const dispatch = useDispatch();
  const cameBack = goodsCameBack(sale);
  const flip = () => dispatch(setGoodsReturned(sale.id, !cameBack));
  return isCancelled ? (
    <SwitchRow
      label="It didn’t come back"
      detail="The goods stay a cost, and out of stock"
      value={!cameBack}
      onChange={flip}
    />
  ) : (
    <SwitchRow label="The goods were returned" detail="They go back into stock" value={cameBack} onChange={flip} />
  );
}

export default function GoodsSection({
  sale,
  receipt: { goodsCost, costs, costUnknown, refund, returnUnknown, isCancelled },
}) {
  const format = useFormat();
  const couldComeBack = (isCancelled || refund > 0) && sale.lines.some((line) => !line.digital);
  return (
    <>
      <AmountRow
        strong
        label="Cost of goods"
        badge={costUnknown && <Badge label="Needs a cost" icon="alert-circle" tone="warn" />}
        value={costUnknown && goodsCost === 0 ? UNKNOWN : format.money(-goodsCost)}
      />
      {goodsCameBack(sale) ? (
        <Text tone="muted" className="py-1">
          Back in stock, so not a cost
        </Text>
      ) : (
        sale.lines.map((line, at) => <GoodsLine key={line.id} line={line} cost={costs[at]} />)
      )}
      {couldComeBack && !returnUnknown && <ReturnSwitch sale={sale} isCancelled={isCancelled} />}
    </>
  );
}
