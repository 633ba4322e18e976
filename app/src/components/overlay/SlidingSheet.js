import BottomSheet, { BottomSheetScrollView, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, RADII } from '../../constants/theme';
import { TextInputContext } from '../form/Input';
import IconButton from '../IconButton';
import Text from '../Text';
import { useTheme } from '../Theme';
import { DISCARD_QUESTION, useAsk } from './DialogHost';
import Overlay from './Overlay';
import { InSightContext } from './Sheet';

const MOTION = { duration: 200 };
// With no animation at all, the sheet stops where it was before its content had been measured.
const AT_ONCE = { duration: 1 };
const COLUMN = { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' };
// The sheet's own input lifts it over the keyboard on a phone, and throws in a browser.
const SHEET_INPUT = Platform.OS === 'web' ? null : BottomSheetTextInput;

function Background({ style }) {
  const backgroundColor = useTheme().colors.card;
  return <View style={[style, { backgroundColor, borderTopLeftRadius: RADII.xl, borderTopRightRadius: RADII.xl }]} />;
}

const Handle = () => <View className="mb-1 mt-2.5 h-1 w-10 self-center rounded-full bg-outline/60" />;

/** Shown for as long as it is mounted. With `hasChanges` it asks before closing; `isTall` keeps its height fixed. */
export default function SlidingSheet({ title, hasChanges, isTall, onClose, children }) {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { isStill } = useTheme();
  const ask = useAsk();

  async function close() {
    if (!hasChanges || (await ask(DISCARD_QUESTION))) onClose();
  }

  if (!use(InSightContext)) return null;
  return (
    <Overlay label={title} onClose={close}>
      <View className="flex-1 bg-scrim/50">
        <GestureHandlerRootView style={COLUMN}>
          <View className="flex-1" onStartShouldSetResponder={() => true} onResponderRelease={close} />
          <BottomSheet
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            animationConfigs={isStill ? AT_ONCE : MOTION}
            overrideReduceMotion="never"
            backgroundComponent={Background}
            handleComponent={Handle}
            // Dragging by the handle only, so that a mouse can select text and a row inside can scroll sideways.
            enableContentPanningGesture={false}
            enablePanDownToClose={!hasChanges}
            enableOverDrag={false}
            overDragResistanceFactor={0}
            keyboardBlurBehavior="restore"
            topInset={insets.top + 32}
            onClose={onClose}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled" stickyHeaderIndices={[0]}>
              <View>
                <View className="flex-row items-center bg-card pl-5 pr-2">
                  <Text heading={2} size="lg" weight="bold" className="flex-1">
                    {title}
                  </Text>
                  <IconButton icon="close" label="Close" tone="muted" onPress={close} />
                </View>
              </View>
              <View
                className="gap-3 px-5 pt-2"
                style={{ paddingBottom: insets.bottom + 20, minHeight: isTall ? height : 0 }}
              >
                <TextInputContext value={SHEET_INPUT}>{children}</TextInputContext>
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </GestureHandlerRootView>
      </View>
    </Overlay>
  );
}
