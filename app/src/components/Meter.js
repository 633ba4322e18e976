import { View } from 'react-native';
import { useTheme } from './Theme';

/** A bar filled to a share. It repeats a figure that stands beside it, unless a `label` makes it a progress bar. */
export default function Meter({ share, color, label, thick }) {
  const { colors } = useTheme();
  const percent = Math.min(100, Math.max(0, share * 100));
  const progress = label && {
    role: 'progressbar',
    accessible: true,
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(percent),
  };
  return (
    <View className={`overflow-hidden rounded-full bg-rule ${thick ? 'h-4' : 'h-2.5'}`} {...progress}>
      {percent > 0 && (
        <View
          className="h-full rounded-full border border-outline/40"
          style={{ width: `${percent}%`, backgroundColor: color ?? colors.brand }}
        />
      )}
    </View>
  );
}
