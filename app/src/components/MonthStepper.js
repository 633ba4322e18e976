import { View } from 'react-native';
import { addMonths } from '../domain/dates';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useFormat } from '../hooks/useFormat';
import IconButton from './IconButton';
import Text from './Text';

export default function MonthStepper({ month, first, last, onChange }) {
  const name = useFormat().month(month);
  useAnnouncement(name, { atFirst: false });
  const step = (by, disabled) => ({
    disabled,
    tone: disabled ? 'outline' : 'brand',
    onPress: () => onChange(addMonths(month, by)),
  });
  return (
    <View className="-my-2 flex-row items-center">
      <IconButton icon="chevron-back" label="Earlier month" {...step(-1, month <= first)} />
      <Text size="md" weight="bold" aria-live="polite" className="flex-1 text-center">
        {name}
      </Text>
      <IconButton icon="chevron-forward" label="Later month" {...step(1, month >= last)} />
    </View>
  );
}
