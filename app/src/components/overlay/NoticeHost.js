import { createContext, use, useCallback, useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import Tap from '../Tap';
import Text from '../Text';

const READING_TIME = 3500;
const ACTING_TIME = 8000;

const NoticeContext = createContext(null);
const ShownContext = createContext(null);

/** `notify(text, action?)` confirms something briefly. An action is { label, onPress }. */
export const useNotify = () => use(NoticeContext);

export const undoWith = (onPress) => ({ label: 'Undo', onPress });

// Not Paper's Snackbar, which asks a browser for the native animation driver and is warned off.
function Notice({ text, action, onDismiss }) {
  useAnnouncement(text);

  function act() {
    onDismiss();
    action.onPress();
  }

  return (
    <View className="min-h-12 flex-row items-center rounded-md bg-ink pl-4">
      <Text weight="medium" tone="page" className="flex-1 py-3 pr-2">
        {text}
      </Text>
      {action && (
        <Tap label={action.label} onPress={act} className="min-h-12 justify-center px-4">
          <Text weight="bold" tone="page" className="underline">
            {action.label}
          </Text>
        </Tap>
      )}
    </View>
  );
}

/** Where notices appear: clear of the tab bar, and of the button or footer above it. */
export function Notices() {
  const [notice, setNotice] = use(ShownContext);

  useEffect(() => {
    const timer = notice && setTimeout(setNotice, notice.action ? ACTING_TIME : READING_TIME, null);
    return () => clearTimeout(timer);
  }, [notice, setNotice]);

  return (
    <View role="status" aria-live="polite" className="absolute bottom-40 left-4 right-4">
      {notice && <Notice {...notice} onDismiss={() => setNotice(null)} />}
    </View>
  );
}

export default function NoticeHost({ children }) {
  const shown = useState(null);
  const [, setNotice] = shown;
  const notify = useCallback(
    (text, action) => {
      Keyboard.dismiss();
      setNotice({ text, action });
    },
    [setNotice],
  );

  return (
    <NoticeContext value={notify}>
      <ShownContext value={shown}>{children}</ShownContext>
    </NoticeContext>
  );
}
