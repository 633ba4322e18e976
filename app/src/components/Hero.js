import { View } from 'react-native';
import { useCardWidth } from '../hooks/useCardWidth';
import BigFigure, { widthAtLargest } from './BigFigure';
import Text from './Text';

const ASIDE_WIDTH = 84;
const LAYERS = Array.from({ length: 16 }, (_, at) => at);

/** The screen's one answer, on the brand's color with faint layer lines. `aside` goes beside it if there is room. */
export default function Hero({ title, figure, detail, aside, ...props }) {
  const hasRoom = useCardWidth() - widthAtLargest(figure) > ASIDE_WIDTH;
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
        {hasRoom && aside}
      </View>
      {Boolean(detail) && <Text tone="onHero">{detail}</Text>}
    </View>
  );
}
