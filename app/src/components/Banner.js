import { View } from 'react-native';
import { TINTS } from '../constants/tones';
import { useAnnouncement } from '../hooks/useAnnouncement';
import Icon from './Icon';
import Tap from './Tap';
import Text from './Text';

const ICONS = {
  warn: 'alert-circle',
  loss: 'warning',
  info: 'information-circle',
  gain: 'checkmark-circle',
  brand: 'lock-closed',
};

/**
 * Something the seller should know. `onPress` makes all of it lead to the fix; `actions`, [{ title, onPress }], offers
 * several. `isNews` has it read aloud when it appears.
 */
export default function Banner({ tone = 'warn', icon = ICONS[tone], title, text, actions = [], onPress, isNews }) {
  useAnnouncement(isNews && [title, text].filter(Boolean).join('. '));
  const layout = `min-h-11 flex-row gap-2.5 rounded-md p-3 ${TINTS[tone]}`;
  const content = (
    <>
      <Icon name={icon} tone={tone} />
      <View className="flex-1">
        {title && (
          <Text weight="semibold" tone={tone}>
            {title}
          </Text>
        )}
        {text && <Text tone={tone}>{text}</Text>}
        {actions.length > 0 && (
          <View className="-mb-2 flex-row flex-wrap gap-x-5">
            {actions.map((action) => (
              <Tap
                key={action.title}
                label={action.title}
                onPress={action.onPress}
                className="min-h-11 min-w-11 max-w-full justify-center"
              >
                <Text weight="bold" tone={tone} className="underline">
                  {action.title}
                </Text>
              </Tap>
            ))}
          </View>
        )}
      </View>
    </>
  );
  if (!onPress)
    return (
      <View role={isNews ? 'alert' : undefined} aria-live={isNews ? 'polite' : undefined} className={layout}>
        {content}
      </View>
    );
  return (
    <Tap label={[title, text]} onPress={onPress} className={layout}>
      {content}
      <Icon name="chevron-forward" tone={tone} />
    </Tap>
  );
}
