import { View } from 'react-native';
import BigFigure from './BigFigure';
import Text from './Text';

const LAYERS = Array.from({ length: 16 }, (_, at) => at);

/** The screen's one answer, on the brand's color with faint layer lines. `aside` goes beside it if there is room. */
export default function Hero({ title, figure, detail, aside, ...props }) {
  return (
    <View className="overflow-hidden rounded-lg bg-hero p-[18px]" {...props}>
      <View className="absolute inset-0 justify-evenly">
        {LAYERS.map((layer) => (
          <View key={layer} className="h-px bg-onHero/5" />
        ))}
      </View>
      <Text weight="semibold" tone="onHero">
        {title}
      </Text>
      <View className="flex-row flex-wrap items-end justify-between gap-x-3">
        <BigFigure tone="onHero">{figure}</BigFigure>
        {aside}
      </View>
      {Boolean(detail) && <Text tone="onHero">{detail}</Text>}
    </View>
  );
}
