import { useEffect } from 'react';
import { Platform, View } from 'react-native';
import Icon from '../components/Icon';
import Tap from '../components/Tap';
import Text from '../components/Text';
import { TYPE } from '../constants/theme';
import { useServices } from '../services/ServicesContext';
import { whenIdle } from '../utils/whenIdle';
import { TAB_ROOTS } from './routes';

// Five labels cannot grow and still fit. As in the system's own bar, a long press shows one large.
const LABEL_SIZE = { fontSize: TYPE.xs[0], lineHeight: TYPE.xs[1] };

// iOS has no trait for a tab.
const TAB_ROLE = Platform.select({ ios: 'button', default: 'tab' });

export default function TabBar({ state, navigation }) {
  const { clock } = useServices();
  // The other tabs are drawn ahead of time, out of sight.
  useEffect(
    () =>
      whenIdle(
        clock,
        Object.entries(TAB_ROOTS).flatMap(([name, { Screen }]) => [
          Screen.preload,
          () => navigation.preload(`${name}Tab`),
        ]),
      ),
    [clock, navigation],
  );

  function press(tab, isCurrent) {
    const event = navigation.emit({ type: 'tabPress', target: tab.key, canPreventDefault: true });
    if (!isCurrent && !event.defaultPrevented) navigation.navigate(tab.name);
  }

  return (
    <View role="navigation" className="border-t border-rule bg-card">
      <View role="tablist" className="flex-row">
        {Object.values(TAB_ROOTS).map(({ title, icon }, at) => {
          const isCurrent = at === state.index;
          const tone = isCurrent ? 'brand' : 'muted';
          return (
            <Tap
              key={title}
              role={TAB_ROLE}
              label={title}
              aria-selected={isCurrent}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={title}
              onPress={() => press(state.routes[at], isCurrent)}
              className="h-16 flex-1 items-center justify-center gap-0.5"
            >
              <Icon name={isCurrent ? icon : `${icon}-outline`} size={24} tone={tone} />
              <Text size="xs" weight="semibold" tone={tone} allowFontScaling={false} style={LABEL_SIZE}>
                {title}
              </Text>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}
