import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Badge from '../../components/Badge';
import BigFigure from '../../components/BigFigure';
import Card from '../../components/Card';
import MoneyBar from '../../components/charts/MoneyBar';
import Text from '../../components/Text';
import Wrap from '../../components/Wrap';
import { toneOfProfit } from '../../constants/tones';
import { useFormat } from '../../hooks/useFormat';
import { selectToday } from '../../store/selectors/basics';
import { refundBadge, shippingBadge, SOURCE_BADGES } from '../sales/saleBadges';

export default function ReceiptSummary({ sale, receipt }) {
  const format = useFormat();
  const today = useSelector(selectToday);
  const { net, margin, revenue, isCeiling, rateUnknown } = receipt;
  const outcome = net < 0 ? `Net loss${isCeiling ? ', at least' : ''}` : `Net profit${isCeiling ? ', at most' : ''}`;
  const badges = [SOURCE_BADGES[sale.source], refundBadge(sale) ?? shippingBadge(sale, today, format)].filter(Boolean);
  const amounts = {
    refund: receipt.refund,
    fees: receipt.feeTotal,
    cost: receipt.goodsCost,
    label: receipt.shippingCost,
    kept: net,
  };

  return (
    <Card>
      <View>
        <Wrap className="justify-between">
          <Text
            tone="muted"
            className="shrink"
          >{`${rateUnknown ? 'Net profit' : outcome} · ${format.day(sale.day)}`}</Text>
          <Wrap tight>
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </Wrap>
        </Wrap>
        {rateUnknown ? (
          <BigFigure>Not known yet</BigFigure>
        ) : (
          <View className="flex-row flex-wrap items-baseline gap-x-3">
            <BigFigure tone={toneOfProfit(net, isCeiling)}>{format.money(net)}</BigFigure>
            <Text
              size="md"
              weight="semibold"
              className="shrink"
            >{`${format.percent(margin, 1)} margin${isCeiling ? ' at most' : ''}`}</Text>
          </View>
        )}
      </View>
      {!rateUnknown && <MoneyBar revenue={revenue} amounts={amounts} isCeiling={isCeiling} />}
    </Card>
  );
}
