import { View } from 'react-native';
import { SWATCHES } from '../constants/theme';
import { useTheme } from './Theme';

const disc = (diameter) => ({
  width: diameter,
  height: diameter,
  borderRadius: diameter,
  alignItems: 'center',
  justifyContent: 'center',
});

/** A spool seen from the side, wound with its filament's color. Without one it is empty. */
export default function SpoolRing({ swatch, size = 40 }) {
  const { colors } = useTheme();
  const filament = SWATCHES[swatch] ?? colors.rule;
  return (
    <View style={{ ...disc(size), borderWidth: 1.5, borderColor: colors.outline }}>
      <View
        style={{
          ...disc(size * 0.8),
          borderWidth: size * 0.24,
          borderColor: filament,
          boxShadow: `0 0 0 1px ${colors.rule}`,
        }}
      >
        <View style={{ ...disc(size * 0.2), borderWidth: 1.5, borderColor: colors.outline }} />
      </View>
    </View>
  );
}
