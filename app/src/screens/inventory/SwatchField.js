import { useController, useWatch } from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import SpoolRing from '../../components/SpoolRing';
import Tap from '../../components/Tap';
import { SWATCHES } from '../../constants/theme';
import { capitalize } from '../../domain/format';
import { swatchFor } from './spoolTypeValues';

export default function SwatchField() {
  const { field } = useController({ name: 'swatch' });
  const chosen = swatchFor({ swatch: field.value, color: useWatch({ name: 'color' }) });
  return (
    <View className="flex-row items-center gap-2">
      <SpoolRing swatch={chosen} size={44} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mr-5"
      >
        <View role="radiogroup" aria-label="Ring" className="flex-row">
          {Object.entries(SWATCHES).map(([name, backgroundColor]) => (
            <Tap
              key={name}
              role="radio"
              label={capitalize(name)}
              aria-checked={name === chosen}
              onPress={() => field.onChange(name)}
              className={`h-11 w-11 items-center justify-center rounded-full border-2 ${name === chosen ? 'border-ink' : 'border-transparent'}`}
            >
              <View className="h-8 w-8 rounded-full border border-outline/50" style={{ backgroundColor }} />
            </Tap>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
