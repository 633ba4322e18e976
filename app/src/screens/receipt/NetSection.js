import AmountRow from '../../components/AmountRow';
import { ProBadge } from '../../components/Badge';
import { printTimeOf } from '../../domain/profitPerHour';
import { useFormat } from '../../hooks/useFormat';
import { useAllows, useOpenPaywall } from '../../hooks/usePlan';
import { useFixLine } from '../listings/useFixLine';

function PerHour({ sale, isCeiling }) {
  const fixLine = useFixLine();
  const format = useFormat();
  const isAllowed = useAllows('insights');
  const openPaywall = useOpenPaywall();
  const { minutes, perHour, untimedLine } = printTimeOf(sale);

  if (!untimedLine && minutes === 0) return null;
  if (!isAllowed)
    return (
      <AmountRow
        label="Profit per print hour"
        badge={<ProBadge />}
        spoken="Pro"
        onPress={() => openPaywall('insights')}
      />
    );
  if (untimedLine)
    return <AmountRow label="Profit per print hour" value="No print time" onPress={() => fixLine(untimedLine)} />;
  return (
    <AmountRow
      label={`${format.duration(minutes)} of printing`}
      value={`${format.profit(perHour, isCeiling)} / hour`}
    />
  );
}

export default function NetSection({ sale, receipt: { net, isCeiling } }) {
  const format = useFormat();
  return (
    <>
      <AmountRow strong label="Net profit" value={format.profit(net, isCeiling)} tone={net < 0 ? 'loss' : 'ink'} />
      <PerHour sale={sale} isCeiling={isCeiling} />
    </>
  );
}
