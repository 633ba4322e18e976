import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useFormat } from '../hooks/useFormat';
import Icon from './Icon';
import Tap from './Tap';
import Text from './Text';

function StepButton({ icon, disabled, ...props }) {
  return (
    <Tap
      disabled={disabled}
      className={`h-11 w-11 items-center justify-center rounded-md ${disabled ? 'bg-mutedTint' : 'bg-brandTint'}`}
      {...props}
    >
      <Icon name={icon} tone={disabled ? 'outline' : 'brand'} />
    </Tap>
  );
}

/** `onStep` gets 1 or −1. */
export default function Stepper({ label, value, min = 0, max = Infinity, onStep }) {
  const count = useFormat().number(value);
  useAnnouncement(`${label}: ${count}`, { atFirst: false });
  return (
    <View className="shrink flex-row items-center">
      <StepButton label={['Minus', label]} icon="remove" disabled={value <= min} onPress={() => onStep(-1)} />
      <Text size="lg" weight="bold" aria-live="polite" className="min-w-8 px-1.5 text-center">
        {count}
      </Text>
      <StepButton label={['Plus', label]} icon="add" disabled={value >= max} onPress={() => onStep(1)} />
    </View>
  );
}

/** A stepper with its name, and a line under that. */
export function StepperRow({ detail, ...stepper }) {
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2">
      <View className="shrink grow basis-[7rem]">
        <Text size="md" weight="semibold">
          {stepper.label}
        </Text>
        {Boolean(detail) && <Text tone="muted">{detail}</Text>}
      </View>
      <Stepper {...stepper} />
    </View>
  );
}
