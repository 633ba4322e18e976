import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button';
import IconTile from '../../components/IconTile';
import { Choices } from '../../components/overlay/PickerSheet';
import Sheet from '../../components/overlay/Sheet';
import Row from '../../components/Row';
import { indexById } from '../../domain/collections';
import { likeliestFirst } from '../../domain/listings';
import { isOnListing, settlementOf, variationKey } from '../../domain/saleLines';
import { findItem, itemName } from '../../domain/stock';
import { settleListingVariation } from '../../store/actions/catalog';
import { selectCatalog } from '../../store/selectors/basics';
import { selectProducts, selectSpoolTypes } from '../../store/selectors/catalog';
import SpoolTypeSheet from '../inventory/SpoolTypeSheet';
import { useCorrectionOffer } from './useCorrectionOffer';

/** Settles what one variation of a linked listing means for its cost. */
export default function VariationSheet({ listingId, variation, onClose }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const catalog = useSelector(selectCatalog);
  const products = useSelector(selectProducts);
  const spoolTypes = useSelector(selectSpoolTypes);
  const offerCorrection = useCorrectionOffer();
  const [step, setStep] = useState('meaning');
  const link = indexById(catalog.listings).get(listingId);
  const key = variationKey(variation);

  function settle(settlement) {
    onClose();
    dispatch(settleListingVariation(listingId, variation, settlement));
    const wasSold = (line) => isOnListing(line, listingId) && line.variations.map(variationKey).includes(key);
    if (settlementOf(link, variation, catalog)) offerCorrection(wasSold);
  }

  function createProduct() {
    onClose();
    navigation.push('ProductForm', { listingId, variation: key, copyOf: link.productId });
  }

  const inColor = ({ id }) => settle({ spoolTypeId: id });
  return (
    <Sheet title={`${variation.name}: ${variation.value}`} onClose={onClose}>
      {step === 'meaning' && (
        <View>
          <Row
            left={<IconTile icon="checkmark" tone="gain" />}
            title="No difference"
            detail="It costs and uses the same"
            onPress={() => settle({})}
          />
          <Row
            left={<IconTile icon="color-palette" />}
            title="A color"
            detail="Another spool, remembered for your whole shop"
            onPress={() => setStep('color')}
          />
          <Row
            left={<IconTile icon="resize" tone="info" />}
            title="A size or version"
            detail="Another product"
            onPress={() => setStep('product')}
          />
        </View>
      )}
      {step === 'product' && (
        <>
          <Choices
            items={likeliestFirst(products, itemName, `${findItem(catalog, link.productId).name} ${variation.value}`)}
            atFirst={5}
            onPick={({ id }) => settle({ productId: id })}
          />
          <Button variant="tinted" icon="add" title="New product for it" onPress={createProduct} />
        </>
      )}
      {(step === 'color' || step === 'newSpool') && (
        <>
          <Choices
            items={likeliestFirst(spoolTypes, itemName, variation.value)}
            atFirst={5}
            detailOf={({ brand }) => brand}
            onPick={inColor}
          />
          <Button variant="tinted" icon="add" title="New spool type" onPress={() => setStep('newSpool')} />
        </>
      )}
      {step === 'newSpool' && (
        <SpoolTypeSheet start={{ color: variation.value }} onSaved={inColor} onClose={() => setStep('color')} />
      )}
    </Sheet>
  );
}
