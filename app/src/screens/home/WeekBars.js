import { View } from 'react-native';
import { keptText } from '../../domain/totals';
import { useFormat } from '../../hooks/useFormat';

const TALLEST = 40;
const SHORTEST = 4;

/** What the last seven days' sales kept. A day with a loss is hollow. */
export default function WeekBars({ days }) {
  const format = useFormat();
  const most = Math.max(1, ...days.map(({ net }) => Math.abs(net)));
  const spoken = days.map((totals) => `${format.relativeDay(totals.day)}: ${keptText(totals, format)}`).join(', ');
  return (
    <View accessible role="img" aria-label={spoken} className="mb-2.5 flex-row items-end gap-1">
      {days.map(({ day, net }, at) => (
        <View
          key={day}
          className={`w-2 rounded-full ${net < 0 ? 'border border-onHero' : at === days.length - 1 ? 'bg-onHero' : 'bg-onHero/50'}`}
          style={{ height: Math.max(SHORTEST, (Math.abs(net) / most) * TALLEST) }}
        />
      ))}
    </View>
  );
}
