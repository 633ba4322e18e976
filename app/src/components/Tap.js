import { Platform, Pressable } from 'react-native';
import { isStrayTap } from '../utils/isStrayTap';

// A browser presses only buttons with the space bar by itself.
const pressOnSpace = (onPress) => (event) => {
  if (event.key !== ' ') return;
  event.preventDefault();
  onPress();
};

/** Every control is one of these. `label` begins with the visible text, so that voice control finds it. */
export default function Tap({ label, role = 'button', className = '', onPress, ...props }) {
  const name = [label].flat().filter(Boolean).join(', ');
  return (
    <Pressable
      role={role}
      aria-label={name}
      className={`active:opacity-60 ${className}`}
      onPress={(event) => isStrayTap(name, event?.nativeEvent ?? {}) || onPress()}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown: pressOnSpace(onPress) })}
      {...props}
    />
  );
}
