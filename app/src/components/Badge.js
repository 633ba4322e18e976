import { View } from 'react-native';
import { TINTS } from '../constants/tones';
import Icon from './Icon';
import Text from './Text';

export default function Badge({ label, icon, tone = 'muted' }) {
  return (
    <View className={`max-w-full shrink flex-row items-center gap-1 rounded-md px-2 py-0.5 ${TINTS[tone]}`}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text size="xs" weight="semibold" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}

export const ProBadge = () => <Badge label="Pro" icon="lock-closed" tone="brand" />;
