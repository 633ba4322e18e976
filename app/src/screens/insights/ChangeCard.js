import { View } from 'react-native';
import { useSelector } from 'react-redux';
import AmountRow from '../../components/AmountRow';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import Text from '../../components/Text';
import { toneOfProfit } from '../../constants/tones';
import { FEWEST_HOURS_COMPARED } from '../../domain/profitPerHour';
import { useFormat } from '../../hooks/useFormat';
import { selectChangeUpTo } from '../../store/selectors/insights';

/** Each reason's sentence for when it raised the figure, and for when it lowered it. */
const REASONS = {
  prices: ['Buyers paid more, after coupons and refunds.', 'Buyers paid less, after coupons and refunds.'],
  fees: ['Fees took less of each item.', 'Fees took more of each item.'],
  cost: ['The goods cost less to make.', 'The goods cost more to make.'],
  shipping: ['Free shipping cost you less.', 'Free shipping cost you more.'],
  time: ['Prints took less time.', 'Prints took more time.'],
  mix: ['You sold more of your better earners.', 'You sold more of your slower earners.'],
};

export default function ChangeCard({ month }) {
  const comparison = useSelector((state) => selectChangeUpTo(state, month));
  const format = useFormat();
  if (!comparison) {
    return (
      <Card title="Why it changed">
        <Text tone="muted">{`Comparing takes two months with at least ${FEWEST_HOURS_COMPARED} print hours each.`}</Text>
      </Card>
    );
  }

  const { before, after, change, reasons } = comparison;
  const figureIn = ({ perHour, month: key }) => `${format.money(perHour)} in ${format.month(key, 'MMMM')}`;
  // Spreading a loss over more hours raises the figure.
  const helped = ({ reason, amount }) => amount > 0 !== (reason === 'time' && after.net < 0);
  return (
    <Card title={change === 0 ? 'It held steady' : `Why it ${change > 0 ? 'rose' : 'fell'}`}>
      <View className="-mt-2">
        <Text className="pb-2">{`From ${figureIn(before)} to ${figureIn(after)}.`}</Text>
        {reasons.map((each) => (
          <AmountRow
            key={each.reason}
            label={REASONS[each.reason][helped(each) ? 0 : 1]}
            value={format.signedMoney(each.amount)}
            tone={toneOfProfit(each.amount)}
          />
        ))}
        <Divider heavy className="my-2" />
        <AmountRow strong label="Change per hour" value={format.signedMoney(change)} />
      </View>
    </Card>
  );
}
