import { useNavigation } from '@react-navigation/native';

/** Opens the place where a sale line gets its missing cost or print time: its product, or the listings to link. */
export function useFixLine() {
  const navigation = useNavigation();
  return ({ productId }) =>
    productId ? navigation.navigate('ProductForm', { productId }) : navigation.navigate('Listings');
}
