import { Platform, View } from 'react-native';
import Icon from './Icon';
import Tap from './Tap';
import Text from './Text';

// A browser names a control by its content, which then always matches what is seen.
const NAMING = Platform.select({ web: { 'aria-label': undefined } });

/**
 * A list row: a picture, a title over its detail, and a value over its note.
 * `children` go under the detail, and `spoken` is what they and `right` say.
 */
export default function Row({
  left,
  title,
  detail,
  value,
  valueTone,
  note,
  right,
  spoken,
  onPress,
  children,
  ...props
}) {
  const content = (
    <>
      {left}
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-3">
        <View className="shrink grow basis-[6.5rem] gap-0.5">
          <Text size="md" weight="semibold">
            {title}
          </Text>
          {Boolean(detail) && <Text tone="muted">{detail}</Text>}
          {children}
        </View>
        {Boolean(value) && (
          <View className="max-w-full shrink items-end">
            <Text size="md" weight="bold" tone={valueTone} className="max-w-full text-right">
              {value}
            </Text>
            {Boolean(note) && (
              <Text size="xs" tone="muted" className="max-w-full text-right">
                {note}
              </Text>
            )}
          </View>
        )}
      </View>
      {right === undefined ? onPress && !value && <Icon name="chevron-forward" tone="muted" /> : right}
    </>
  );
  const layout = 'min-h-14 flex-row items-center gap-3 py-3';
  if (!onPress) return <View className={layout}>{content}</View>;
  return (
    <Tap
      label={[title, detail, spoken, value, note].flat()}
      onPress={onPress}
      className={layout}
      {...NAMING}
      {...props}
    >
      {content}
    </Tap>
  );
}
