import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { FlatList, KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from './IconButton';
import Text from './Text';

const FILL = { flex: 1 };
const SCROLLING = { keyboardShouldPersistTaps: 'handled' };
const GUTTER = { padding: 16, paddingBottom: 32 };
const CLEAR_OF_BUTTON = { ...GUTTER, paddingBottom: 100 };

// The header never scrolls away, so larger text may enlarge its title only so far.
const TITLE_GROWTH = Platform.select({
  web: { style: { fontSize: 'min(1.25rem, 8vw)', lineHeight: '1.3' } },
  default: { maxFontSizeMultiplier: 1.4 },
});

function BackButton() {
  const navigation = useNavigation();
  return <IconButton icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />;
}

/** `isRoot` has no way back. `footer` stays in reach under the content, and `floating` above it. */
function Frame({ title, isRoot, left, right, footer, floating, children }) {
  const { top } = useSafeAreaInsets();
  return (
    <View role="main" className="flex-1 bg-page">
      <KeyboardAvoidingView behavior="padding" style={FILL}>
        <View className="border-b border-rule bg-card" style={{ paddingTop: top }}>
          <View
            className={`min-h-[59px] flex-row flex-wrap items-center justify-end gap-x-2 pr-4 content-center ${isRoot ? 'pl-4' : 'pl-1'}`}
          >
            <View className={`max-w-full shrink grow flex-row items-center ${isRoot ? 'gap-3' : ''}`}>
              {isRoot ? left : <BackButton />}
              <Text heading={1} size="lg" weight="bold" className="shrink py-3" {...TITLE_GROWTH}>
                {title}
              </Text>
            </View>
            <View className="shrink">{right}</View>
          </View>
        </View>
        <View className="flex-1">
          {children}
          {floating}
        </View>
        {footer && <View className="gap-2 border-t border-rule bg-card px-4 py-3">{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

/** A body that `isReadOnly` has no control to focus, so it takes focus itself, for a keyboard to scroll it. */
export default function Screen({ isReadOnly, children, ...frame }) {
  return (
    <Frame {...frame}>
      <ScrollView
        {...SCROLLING}
        tabIndex={isReadOnly ? 0 : undefined}
        contentContainerStyle={{ ...(frame.floating ? CLEAR_OF_BUTTON : GUTTER), gap: 12 }}
      >
        {children}
      </ScrollView>
    </Frame>
  );
}

/** A screen whose body is a long list. `list` is for the FlatList, and `children` go above it. */
export function ListScreen({ list, children, ...frame }) {
  const ref = useRef(null);
  const [isScrolled, setIsScrolled] = useState(false);
  useScrollToTop(ref);
  return (
    <Frame {...frame}>
      <FlatList
        ref={ref}
        {...SCROLLING}
        contentContainerStyle={frame.floating ? CLEAR_OF_BUTTON : GUTTER}
        ListHeaderComponent={<View className="gap-3 pb-3">{children}</View>}
        initialNumToRender={8}
        maxToRenderPerBatch={6}
        // Rows drawn ahead keep a fast scroll smooth, but slow every change, so they wait until the list is scrolled.
        windowSize={isScrolled ? 7 : 1.5}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        {...list}
      />
    </Frame>
  );
}

/** Between the rows of a list whose rows are cards. */
export const CardGap = () => <View className="h-3" />;
