import { View } from 'react-native';
import { useTheme } from '../Theme';
import { fieldBox } from './Field';
import { INPUT_TEXT } from './Input';

export default function DateInput({ label, day, latest, onChange, hasError }) {
  const { colors, isDark } = useTheme();
  const style = {
    ...INPUT_TEXT,
    color: colors.ink,
    background: 'none',
    border: 0,
    colorScheme: isDark ? 'dark' : 'light',
  };
  return (
    <View className={fieldBox({ hasError })}>
      <input
        type="date"
        aria-label={label}
        value={day ?? ''}
        max={latest}
        onChange={(event) => onChange(event.target.value || null)}
        style={style}
      />
    </View>
  );
}
