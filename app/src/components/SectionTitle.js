import { View } from 'react-native';
import Text from './Text';

export default function SectionTitle({ title, aside, className = '' }) {
  return (
    <View className={`flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 ${className}`}>
      <Text heading={2} size="md" weight="bold" className="shrink">
        {title}
      </Text>
      {aside}
    </View>
  );
}
