import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { DISCARD_QUESTION, useAsk } from '../components/overlay/DialogHost';

/** Asks before a screen with changes is left. Returns a way to leave without asking, for after saving. */
export function useLeaveGuard(hasChanges) {
  const navigation = useNavigation();
  const ask = useAsk();
  const isFinished = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isFinished.current || (await ask(DISCARD_QUESTION))) navigation.dispatch(data.action);
  });

  return () => {
    isFinished.current = true;
    navigation.goBack();
  };
}
