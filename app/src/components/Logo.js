import { View } from 'react-native';
import { LOGO_BARS } from '../constants/logo';
import { PALETTES } from '../constants/theme';

export default function Logo({ size }) {
  return (
    <View style={{ width: size, height: size, borderRadius: size * 0.26, backgroundColor: PALETTES.light.brand }}>
      {LOGO_BARS.map((bar) => {
        const [left, top, width, height] = bar.map((percent) => (percent * size) / 100);
        return <View key={top} className="absolute rounded-full bg-onHero" style={{ left, top, width, height }} />;
      })}
    </View>
  );
}
