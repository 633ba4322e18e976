import { View } from 'react-native';
import Text from '../../components/Text';
import Viewfinder from '../../components/Viewfinder';
import Wrap from '../../components/Wrap';

const PANEL = [
  ['Total filament', '73.18 g', true],
  ['Prepare time', '6m12s'],
  ['Model printing time', '2h09m'],
  ['Total time', '2h15m', true],
];

/** A drawing of what to point the camera at. */
export default function FramingPicture() {
  return (
    <View
      accessible
      role="img"
      aria-label="An example: a slicer’s totals, filling the camera’s frame"
      className="rounded-lg bg-lens p-5"
    >
      <View className="p-4">
        <Viewfinder />
        <View className="gap-1.5 rounded-sm bg-onHero/10 p-3">
          {PANEL.map(([label, value, isWanted]) => (
            <Wrap key={label} tight className="justify-between">
              <Text tone="onHero" className="shrink">
                {label}
              </Text>
              <View className={`rounded-sm border-2 px-1.5 ${isWanted ? 'border-marker' : 'border-transparent'}`}>
                <Text tone="onHero" weight={isWanted ? 'bold' : 'regular'}>
                  {value}
                </Text>
              </View>
            </Wrap>
          ))}
        </View>
      </View>
    </View>
  );
}
