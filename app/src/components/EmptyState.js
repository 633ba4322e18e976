import { View } from 'react-native';
import IconTile from './IconTile';
import Text from './Text';

/** Says what is missing and what to do. `children` are the buttons that do it. */
export default function EmptyState({ icon, tone, title, text, children }) {
  return (
    <View className="items-center gap-3 px-2 py-10">
      <IconTile icon={icon} tone={tone} shape="large" />
      <Text heading={2} size="lg" weight="semibold" className="max-w-full text-center">
        {title}
      </Text>
      {text && (
        <Text tone="muted" className="max-w-full text-center">
          {text}
        </Text>
      )}
      <View className="mt-2 w-full max-w-[20rem] gap-2">{children}</View>
    </View>
  );
}
