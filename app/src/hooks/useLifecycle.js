import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';
import { shallowEqual, useStore } from 'react-redux';
import { refreshAlerts } from '../store/actions/alerts';
import { appLaunched, appResumed, checkDate, saveNow } from '../store/actions/lifecycle';

const MINUTE = 60_000;
// A run of stepper presses is one change, as far as alerts go.
const SETTLING_TIME = 600;

const alertSources = ({ sales, movements, catalog, settings, entitlement, shop }) => [
  sales,
  movements,
  catalog,
  settings,
  entitlement,
  shop,
];

/** Keeps the date, the sync, the alerts and the saved books current for as long as the app is open. */
export function useLifecycle() {
  const store = useStore();

  useEffect(() => {
    const { dispatch, getState } = store;
    let sources = alertSources(getState());
    let hasLaunched = false;
    let settling;
    let launching;

    function wake() {
      if (launching) dispatch(appResumed());
      else launching = dispatch(appLaunched()).then(() => (hasLaunched = true));
    }

    // iOS mounts the app for a background launch too, and that one is the overnight check's alone.
    if (Platform.OS !== 'ios' || AppState.currentState !== 'background') wake();
    const unsubscribe = store.subscribe(() => {
      if (shallowEqual(sources, alertSources(getState()))) return;
      sources = alertSources(getState());
      clearTimeout(settling);
      const isSellerHere = hasLaunched && AppState.currentState !== 'background';
      settling = setTimeout(dispatch, SETTLING_TIME, refreshAlerts({ ask: isSellerHere && 'if_needed' }));
    });
    const ticking = setInterval(dispatch, MINUTE, checkDate());
    const presence = AppState.addEventListener('change', (status) =>
      status === 'active' ? wake() : dispatch(saveNow()),
    );

    return () => {
      unsubscribe();
      clearTimeout(settling);
      clearInterval(ticking);
      presence.remove();
    };
  }, [store]);
}
