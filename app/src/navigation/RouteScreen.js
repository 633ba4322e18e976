import { useIsFocused } from '@react-navigation/native';
import { Activity } from 'react';
import { Platform } from 'react-native';
import ErrorBoundary from '../components/ErrorBoundary';
import Locked from '../components/Locked';
import Screen from '../components/Screen';
import { useAllows } from '../hooks/usePlan';

/** What stands between a route and its screen: the plan's lock, and a net for errors. */
export default function RouteScreen({ entry, isRoot, ...props }) {
  const isAllowed = useAllows(entry.feature);
  // A screen out of sight must not rework its figures on every change. On phones `freezeOnBlur` sees to that.
  const isResting = !useIsFocused() && Platform.OS === 'web';
  return (
    <Activity mode={isResting ? 'hidden' : 'visible'}>
      <ErrorBoundary isRoot={isRoot}>
        {isAllowed ? (
          <entry.Screen {...props} />
        ) : (
          <Screen title={entry.title}>
            <Locked feature={entry.feature} />
          </Screen>
        )}
      </ErrorBoundary>
    </Activity>
  );
}
