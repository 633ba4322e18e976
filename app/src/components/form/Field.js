import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import Text from '../Text';

export const fieldBox = ({ hasError, isFocused }) =>
  `min-h-12 flex-row items-center gap-1.5 rounded-md border bg-card px-3 ${hasError ? 'border-loss' : isFocused ? 'border-brand' : 'border-outline'}`;

/** `required` can be a function, for a field that is needed only when its neighbor is filled. */
export const isRequired = (required) => (typeof required === 'function' ? required() : required);

function FieldError({ children }) {
  useAnnouncement(children);
  return (
    <Text role="alert" aria-live="polite" size="xs" weight="medium" tone="loss">
      {children}
    </Text>
  );
}

/** A label over a control, with its error or hint under it. */
export default function Field({ label, hint, error, children }) {
  return (
    <View className="gap-1">
      <Text weight="semibold">{label}</Text>
      {children}
      {error && <FieldError>{error.message}</FieldError>}
      {!error && Boolean(hint) && (
        <Text size="xs" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
