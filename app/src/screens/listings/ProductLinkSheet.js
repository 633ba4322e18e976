import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button';
import PickerSheet from '../../components/overlay/PickerSheet';
import Text from '../../components/Text';
import { indexById } from '../../domain/collections';
import { likeliestFirst } from '../../domain/listings';
import { isOnListing } from '../../domain/saleLines';
import { useFormat } from '../../hooks/useFormat';
import { linkListing, unlinkListing } from '../../store/actions/catalog';
import { selectProducts } from '../../store/selectors/catalog';
import { useCorrectionOffer } from './useCorrectionOffer';

export default function ProductLinkSheet({ listing: { id, title }, onClose }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const format = useFormat();
  const products = useSelector(selectProducts);
  const linkedId = useSelector((state) => indexById(state.catalog.listings).get(id)?.productId);
  const offerCorrection = useCorrectionOffer();

  function relink(action, productId) {
    onClose();
    dispatch(action);
    if (productId !== linkedId) offerCorrection((line) => isOnListing(line, id) && line.productId !== productId);
  }

  function create() {
    onClose();
    navigation.push('ProductForm', { listingId: id });
  }

  return (
    <PickerSheet
      title="Which product is it?"
      items={likeliestFirst(products, (product) => product.name, title)}
      priceOf={({ listPrice }) => format.money(listPrice)}
      chosenId={linkedId}
      onPick={(product) => relink(linkListing(id, product.id), product.id)}
      onClose={onClose}
    >
      <Text tone="muted">{title}</Text>
      <Button variant="tinted" icon="add" title="Create a product from it" onPress={create} />
      {linkedId && <Button variant="text" title="Unlink it" onPress={() => relink(unlinkListing(id), null)} />}
    </PickerSheet>
  );
}
