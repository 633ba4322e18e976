import { View } from 'react-native';
import Icon from './Icon';
import Tap from './Tap';
import Text from './Text';

/** One line of a receipt or report. `strong` makes it a total. `isOpen` makes it a line that unfolds in place. */
export default function AmountRow({ label, value, tone, strong, tall, badge, spoken, isOpen, onPress }) {
  const type = strong ? { size: 'md', weight: 'bold' } : {};
  const hint = isOpen === undefined ? 'chevron-forward' : isOpen ? 'chevron-up' : 'chevron-down';
  const content = (
    <>
      <View className={`shrink grow basis-[6rem] flex-row items-center ${badge ? 'flex-wrap gap-x-2' : 'gap-1'}`}>
        <Text {...type} tone={strong ? 'ink' : 'muted'} className="shrink">
          {label}
        </Text>
        {badge}
        {onPress && <Icon name={hint} size={13} tone="outline" />}
      </View>
      <Text {...type} tone={tone} figure className="max-w-full shrink text-right">
        {value}
      </Text>
    </>
  );
  const layout = 'flex-row flex-wrap content-center items-center justify-end gap-x-3 py-1';
  if (!onPress)
    return (
      <View accessible className={`${tall ? 'min-h-11' : ''} ${layout}`}>
        {content}
      </View>
    );
  return (
    <Tap label={[label, spoken, value]} aria-expanded={isOpen} onPress={onPress} className={`min-h-11 ${layout}`}>
      {content}
    </Tap>
  );
}
