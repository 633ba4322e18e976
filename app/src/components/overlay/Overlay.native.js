// Overlays are layers over the app, not native modals: iOS loses a modal that opens or closes together with another.
import { useEffect, useEffectEvent, useId, useLayoutEffect, useSyncExternalStore } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';

let layers = [];
const listeners = new Set();

function changeLayers(change) {
  const byId = new Map(layers);
  change(byId);
  layers = [...byId];
  for (const listener of listeners) listener();
}

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Draws the overlays above its children, and leaves only the top one to screen readers. */
export function UnderOverlays({ children }) {
  const open = useSyncExternalStore(subscribe, () => layers);
  return (
    <>
      <View className="flex-1" collapsable={false} aria-hidden={open.length > 0}>
        {children}
      </View>
      {open.map(([id, { onClose, content }], at) => (
        <View
          key={id}
          style={StyleSheet.absoluteFill}
          collapsable={false}
          aria-hidden={at < open.length - 1}
          onAccessibilityEscape={onClose}
        >
          {content}
        </View>
      ))}
    </>
  );
}

/** Covers the app, and closes on Back. Its children stand outside the navigator. */
export default function Overlay({ label, onClose, children }) {
  const id = useId();
  const close = useEffectEvent(onClose);
  useAnnouncement(label);

  useLayoutEffect(() => changeLayers((byId) => byId.set(id, { onClose, content: children })));
  useEffect(() => {
    Keyboard.dismiss();
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => {
      back.remove();
      changeLayers((byId) => byId.delete(id));
    };
  }, [id]);
  return null;
}
