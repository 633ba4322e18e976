import { View } from 'react-native';
import Icon from './Icon';
import Tap from './Tap';
import Text from './Text';

/** One choice among `options`: [{ value, label, isLocked? }]. `fill` spreads them over the width. */
export default function Chips({ label, options, value, onChange, fill }) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => {
        const isChosen = option.value === value;
        const tone = isChosen ? 'onBrand' : 'ink';
        return (
          <Tap
            key={option.label}
            role="radio"
            label={[option.label, option.isLocked && 'Pro']}
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            className={`min-h-11 max-w-full flex-row items-center justify-center gap-1 rounded-xl border ${fill ? 'grow px-2' : 'px-4'} ${isChosen ? 'border-brand bg-brand' : 'border-rule bg-card'}`}
          >
            {option.isLocked && <Icon name="lock-closed" size={12} tone={isChosen ? tone : 'muted'} />}
            <Text weight={isChosen ? 'semibold' : 'medium'} tone={tone} className="shrink">
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}
