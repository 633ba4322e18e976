import { View } from 'react-native';
import Icon from '../Icon';
import Tap from '../Tap';
import Text from '../Text';
import { fieldBox } from './Field';

/** Looks like an input, and opens a way to choose its value. */
export default function FieldButton({
  label,
  left,
  text,
  placeholder,
  note,
  icon = 'chevron-down',
  hasError,
  ...props
}) {
  return (
    <Tap label={[text || placeholder, note, label]} className={fieldBox({ hasError })} {...props}>
      {left}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 py-2 pl-0.5">
        <Text size="md" weight="medium" tone={text ? 'ink' : 'muted'} className="shrink">
          {text || placeholder}
        </Text>
        {Boolean(note) && <Text tone="muted">{note}</Text>}
      </View>
      <Icon name={icon} size={16} tone="muted" />
    </Tap>
  );
}
