import { View } from 'react-native';
import { Divider as Rule } from 'react-native-paper';

export default function Divider({ dashed, heavy, className = '' }) {
  if (heavy) return <View className={`h-0.5 bg-ink ${className}`} />;
  // iOS dashes only a border that goes all round, so one edge of such a box is shown.
  return (
    <View className={`h-px overflow-hidden ${className}`}>
      {dashed ? <View className="h-1 border border-dashed border-rule" /> : <Rule bold />}
    </View>
  );
}
