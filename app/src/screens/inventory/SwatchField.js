import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import SideScroll from '../../components/SideScroll';
import Tap from '../../components/Tap';
import { SWATCHES } from '../../constants/theme';
import { capitalize } from '../../domain/format';
import { swatchFor } from './spoolTypeValues';

/** The ring's color. The one that the typed name suggests comes first. */
export default function SwatchField() {
  const { field } = useController({ name: 'swatch' });
  const suggested = swatchFor({ color: useWatch({ name: 'color' }) });
  const chosen = field.value ?? suggested;
  return (
    <SideScroll>
      <View role="radiogroup" aria-label="Ring" className="flex-row flex-wrap">
        {[...new Set([suggested, ...Object.keys(SWATCHES)])].map((name) => (
          <Tap
            key={name}
            role="radio"
            label={capitalize(name)}
            aria-checked={name === chosen}
            onPress={() => field.onChange(name)}
            className={`h-11 w-11 items-center justify-center rounded-full border-2 ${name === chosen ? 'border-ink' : 'border-transparent'}`}
          >
            <View
              className="h-8 w-8 rounded-full border border-outline/50"
              style={{ backgroundColor: SWATCHES[name] }}
            />
          </Tap>
        ))}
      </View>
    </SideScroll>
  );
}
