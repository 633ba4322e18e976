import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import Banner from '../../components/Banner';
import { useFormat } from '../../hooks/useFormat';
import { selectWaitingListings } from '../../store/selectors/catalog';

export default function LinkPrompt({ text }) {
  const navigation = useNavigation();
  const format = useFormat();
  const waiting = useSelector(selectWaitingListings);
  if (waiting === 0) return null;
  return (
    <Banner
      tone="info"
      icon="link"
      text={text}
      title={`Link ${format.count(waiting, 'listing')} to see your true profit`}
      onPress={() => navigation.navigate('Listings')}
    />
  );
}
