import { View } from 'react-native';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Text from '../../components/Text';
import Wrap from '../../components/Wrap';
import { weeksSideBySide } from '../../domain/capacity';
import { useFormat } from '../../hooks/useFormat';

const TALLEST = 104;
const THIS_YEAR = 'bg-brand';
const LAST_YEAR = 'border-[1.5px] border-muted';
// Eight figures share one row, and the chart's spoken summary has them all.
const FIXED_SIZE = { allowFontScaling: false, style: { fontSize: 12, lineHeight: 16 } };

function Bar({ bar: { hours, share }, isThisYear }) {
  return (
    <View className="min-w-7 items-center">
      <Text weight={isThisYear ? 'bold' : 'regular'} tone={isThisYear ? 'ink' : 'muted'} {...FIXED_SIZE}>
        {useFormat().shortNumber(hours)}
      </Text>
      <View
        className={`w-7 rounded-[5px] ${isThisYear ? THIS_YEAR : LAST_YEAR}`}
        style={{ height: Math.max(3, share * TALLEST) }}
      />
    </View>
  );
}

const Key = ({ fill, children }) => (
  <View className="max-w-full flex-row items-center gap-1.5 pr-2">
    <View className={`h-3 w-3 rounded-[3px] ${fill}`} />
    <Text size="xs" tone="muted" className="shrink">
      {children}
    </Text>
  </View>
);

export default function WeeklyHours({ check, words }) {
  const format = useFormat();
  const weeks = weeksSideBySide(check);
  const spoken = weeks.map(
    ({ firstDay, now, then }) =>
      `Week of ${format.shortDay(firstDay)}: ${format.hours(now.hours)}${then ? `, last year ${format.hours(then.hours)}` : ''}`,
  );
  const growth = words.growth && (
    <Badge tone="info" icon={check.growth < 0 ? 'arrow-down' : 'arrow-up'} label={`${words.growth} on last year`} />
  );

  return (
    <Card title="Hours needed" aside={growth}>
      <View accessible role="img" aria-label={spoken.join('. ')} className="flex-row items-end justify-around">
        {weeks.map(({ firstDay, now, then }) => (
          <View key={firstDay} className="items-center gap-1">
            <View className="flex-row items-end gap-0.5">
              {then && <Bar bar={then} />}
              <Bar bar={now} isThisYear />
            </View>
            <Text tone="muted" {...FIXED_SIZE}>
              {format.shortDay(firstDay)}
            </Text>
          </View>
        ))}
      </View>
      {check.lastYear && (
        <Wrap>
          <Key fill={THIS_YEAR}>This year</Key>
          <Key fill={LAST_YEAR}>Same weeks last year</Key>
        </Wrap>
      )}
      <Text tone="muted">{`${words.lastYear} ${words.nextWeeks}`}</Text>
    </Card>
  );
}
