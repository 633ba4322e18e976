import { View } from 'react-native';
import { useCardWidth } from '../../hooks/useCardWidth';
import { useFormat } from '../../hooks/useFormat';
import { onFirstUse } from '../../utils/onFirstUse';
import Text from '../Text';

export const MonthBars = onFirstUse(() => import('./MonthBars'));

const HEIGHT = 190;

/** Money by month: [{ month, amount, isCeiling?, isFaint? }], where an amount can be null. Tapping a bar chooses its month. */
export default function MonthChart({ title, months, chosen, onChoose }) {
  const format = useFormat();
  const width = useCardWidth();
  const spoken = months
    .filter(({ amount }) => amount !== null)
    .map(({ month, amount, isCeiling }) => `${format.month(month)}: ${format.profit(amount, isCeiling)}`);
  if (!months.some(({ amount }) => amount))
    return (
      <Text tone="muted" className="text-center">
        The chart starts with your first sale.
      </Text>
    );
  return (
    <View
      accessible
      role="img"
      aria-label={`${title}. ${spoken.join('. ')}`}

      style={{ height: HEIGHT }}
    >
      <View aria-hidden className="absolute">
        <MonthBars months={months} chosen={chosen} onChoose={onChoose} width={width} height={HEIGHT} />
      </View>
    </View>
  );
}
