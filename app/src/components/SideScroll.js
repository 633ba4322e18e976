import { ScrollView, useWindowDimensions, View } from 'react-native';
import { COLUMN_WIDTH } from '../constants/theme';

/** One row that a finger scrolls, out to the screen's edges. A wide window has a mouse, and lets it wrap instead. */
export default function SideScroll({ children }) {
  if (useWindowDimensions().width >= COLUMN_WIDTH) return <View>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4"
      contentContainerClassName="px-4"
    >
      {children}
    </ScrollView>
  );
}
