import { ActivityIndicator } from 'react-native';
import Icon from './Icon';
import { useTheme } from './Theme';

export default function Spinner({ tone = 'brand' }) {
  const { colors, isStill } = useTheme();
  return isStill ? (
    <Icon name="hourglass-outline" tone={tone} />
  ) : (
    <ActivityIndicator color={colors[tone]} aria-hidden />
  );
}
