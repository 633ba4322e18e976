import { View } from 'react-native';
import { moneySplit } from '../../domain/receiptDetail';
import { useFormat } from '../../hooks/useFormat';
import Text from '../Text';

// Each part has its own fill, so the bar reads without color.
const PARTS = {
  refund: { name: 'Refunded', fill: 'border-2 border-loss bg-lossTint' },
  fees: { name: 'Fees', fill: 'bg-brand', isHatched: true },
  cost: { name: 'Cost', fill: 'bg-muted' },
  label: { name: 'Label', fill: 'border-2 border-dotted border-info bg-infoTint' },
  kept: { name: 'Kept', fill: 'bg-gain' },
};

const STRIPES_ACROSS = 90;
const SLANT = { transform: [{ rotate: '-45deg' }] };

function Fill({ part, stripes, className, style }) {
  return (
    <View className={`flex-row items-center gap-[5px] overflow-hidden ${part.fill} ${className}`} style={style}>
      {part.isHatched &&
        Array.from({ length: stripes }, (_, at) => <View key={at} className="h-8 w-0.5 bg-card" style={SLANT} />)}
    </View>
  );
}

/** Where a price went. `amounts` has any of refund, fees, cost, label and kept. */
export default function MoneyBar({ revenue, amounts, isCeiling }) {
  const format = useFormat();
  const split = moneySplit(revenue, amounts);
  if (split.length === 0) return null;
  const ends = (at) => `${at === 0 ? 'rounded-l-sm' : ''} ${at === split.length - 1 ? 'rounded-r-sm' : ''}`;

  return (
    <View className="gap-2">
      <View className="h-4 flex-row gap-[3px]">
        {split.map(({ key, amount, share }, at) => (
          <Fill
            key={key}
            part={PARTS[key]}
            stripes={Math.ceil(Math.min(share, 1) * STRIPES_ACROSS)}
            className={`min-w-1.5 ${ends(at)}`}
            style={{ flex: amount }}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-2.5 gap-y-1">
        {split.map(({ key, share }) => (
          <View key={key} className="max-w-full flex-row items-center gap-1">
            <Fill part={PARTS[key]} stripes={3} className="h-3 w-3 rounded-[3px]" />
            <Text size="xs" weight="semibold" className="shrink">
              {`${PARTS[key].name}${key === 'kept' && isCeiling ? ' at most' : ''} ${format.percent(share)}`}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
