import { useIsFocused } from '@react-navigation/native';
import { memo } from 'react';
import { Platform, View } from 'react-native';
import ErrorBoundary from '../components/ErrorBoundary';
import Locked from '../components/Locked';
import { InSightContext } from '../components/overlay/Sheet';
import Screen from '../components/Screen';
import { useAllows } from '../hooks/usePlan';
import RestingStore from './RestingStore';

// A browser only stacks tabs, and would leave the lower ones open to the keyboard. This keeps their layout ready.
const OUT_OF_SIGHT = Platform.select({ web: { contentVisibility: 'hidden' } });

function InSight({ children }) {
  const isFocused = useIsFocused();
  return (
    <View className="flex-1" style={isFocused ? undefined : OUT_OF_SIGHT}>
      <InSightContext value={isFocused}>{children}</InSightContext>
    </View>
  );
}

function IfAllowed({ entry, ...props }) {
  if (useAllows(entry.feature)) return <entry.Screen {...props} />;
  return (
    <Screen title={entry.title}>
      <Locked feature={entry.feature} />
    </Screen>
  );
}

/** What stands between a route and its screen: a rest while out of sight, a net for errors, and the plan's lock. */
export default memo(function RouteScreen({ isRoot, ...props }) {
  return (
    <InSight>
      <RestingStore navigation={props.navigation}>
        <ErrorBoundary isRoot={isRoot}>
          <IfAllowed {...props} />
        </ErrorBoundary>
      </RestingStore>
    </InSight>
  );
});
