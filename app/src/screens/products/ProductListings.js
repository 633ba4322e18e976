import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Text from '../../components/Text';
import { selectListings } from '../../store/selectors/catalog';
import ListingLinks from '../listings/ListingLinks';

/** The listings that sell a product, as themselves or as one of their sizes. */
export default function ProductListings({ product: { id } }) {
  const navigation = useNavigation();
  const listings = useSelector(selectListings);
  if (listings.length === 0) return null;

  const linked = listings.filter(
    ({ product, variations }) => product?.id === id || variations.some(({ settled }) => settled?.productId === id),
  );
  return (
    <Card title="Shop listings">
      {linked.map((listing) => (
        <ListingLinks key={listing.id} listing={listing} />
      ))}
      {linked.length === 0 && <Text tone="muted">No listing is linked to this product.</Text>}
      <Button
        variant="text"
        icon="link"
        title="Link a listing"
        onPress={() => navigation.navigate('Listings')}
        className="-my-2 self-start"
      />
    </Card>
  );
}
