import { Children } from 'react';
import { useWindowDimensions, View } from 'react-native';

const LARGE_TEXT = 1.3;

/** Equal columns, which stack when the text is large. */
export default function Columns({ children }) {
  const cells = Children.toArray(children);
  const isStacked = useWindowDimensions().fontScale > LARGE_TEXT;
  const basis = isStacked ? 'basis-full' : cells.length > 2 ? 'basis-[5.5rem]' : 'basis-[7.5rem]';
  return (
    <View className="flex-row flex-wrap gap-x-2.5 gap-y-3">
      {cells.map((cell) => (
        <View key={cell.key} className={`shrink grow ${basis}`}>
          {cell}
        </View>
      ))}
    </View>
  );
}
