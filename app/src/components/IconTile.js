import { View } from 'react-native';
import { TINTS } from '../constants/tones';
import Icon from './Icon';

const SHAPES = {
  square: ['h-10 w-10 rounded-md', 20],
  round: ['h-10 w-10 rounded-full', 20],
  large: ['h-20 w-20 rounded-full', 36],
};

export default function IconTile({ icon, tone = 'brand', shape = 'square' }) {
  const [box, size] = SHAPES[shape];
  return (
    <View className={`items-center justify-center ${box} ${TINTS[tone]}`}>
      <Icon name={icon} tone={tone} size={size} />
    </View>
  );
}
