import { FLOAT_SHADOW } from '../constants/theme';
import Icon from './Icon';
import Tap from './Tap';
import Text from './Text';

/** "+ Sale": adds one of what its title names. */
export default function FloatingButton({ title, onPress }) {
  return (
    <Tap
      label={[title, 'add new']}
      onPress={onPress}
      className="absolute bottom-4 right-4 min-h-14 flex-row items-center gap-2 rounded-full bg-brand pl-4 pr-6"
      style={FLOAT_SHADOW}
    >
      <Icon name="add" size={24} tone="onBrand" />
      <Text size="md" weight="semibold" tone="onBrand">
        {title}
      </Text>
    </Tap>
  );
}
