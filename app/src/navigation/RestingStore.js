import { useMemo } from 'react';
import { Provider, useStore } from 'react-redux';

/** A screen out of sight hears of no change, so it reworks no figures. It catches up when it comes back. */
export default function RestingStore({ navigation, children }) {
  const store = useStore();
  const resting = useMemo(() => {
    function subscribe(listener) {
      const stops = [
        store.subscribe(() => navigation.isFocused() && listener()),
        navigation.addListener('focus', listener),
      ];
      return () => stops.forEach((stop) => stop());
    }
    return { ...store, subscribe };
  }, [store, navigation]);

  return <Provider store={resting}>{children}</Provider>;
}
