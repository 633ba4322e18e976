import { View } from 'react-native';
import { CARD_SHADOW } from '../constants/theme';
import SectionTitle from './SectionTitle';

/** `tight` is for rows that bring their own spacing. */
export default function Card({ title, aside, tight, children }) {
  return (
    <View className={`rounded-lg bg-card px-4 ${tight ? 'py-2' : 'gap-3 py-4'}`} style={CARD_SHADOW}>
      {title && <SectionTitle title={title} aside={aside} className={tight ? 'py-2' : ''} />}
      {children}
    </View>
  );
}
