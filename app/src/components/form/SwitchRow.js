import { useController } from 'react-hook-form';
import { Platform, Pressable, View } from 'react-native';
import { Switch } from 'react-native-paper';
import Text from '../Text';
import { useTheme } from '../Theme';

// A browser's switch is too small for a thumb unless it is given a height.
const SIZE = Platform.select({ web: { height: 26 } });
// A phone's switch does not read `aria-label`.
const LABEL = Platform.select({ web: 'aria-label', default: 'accessibilityLabel' });

export default function SwitchRow({ label, detail, value, disabled, onChange }) {
  const { colors } = useTheme();
  return (
    <View className="min-h-14 flex-row items-center gap-3">
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => !disabled && onChange(!value)}
        className="flex-1 gap-0.5 py-3"
      >
        <Text size="md" weight="semibold">
          {label}
        </Text>
        {detail && <Text tone="muted">{detail}</Text>}
      </Pressable>
      <Switch
        {...{ [LABEL]: label }}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        color={colors.brand}
        style={SIZE}
      />
    </View>
  );
}

export function SwitchField({ name, ...row }) {
  const { field } = useController({ name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...row} />;
}
