import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AmountRow from '../../components/AmountRow';
import Button from '../../components/Button';
import FieldButton from '../../components/form/FieldButton';
import ItemPicture from '../../components/ItemPicture';
import Text from '../../components/Text';
import { nameFromTitle } from '../../domain/saleLines';
import { findItem, itemLabel } from '../../domain/stock';
import { useFormat } from '../../hooks/useFormat';
import { settleListingVariation } from '../../store/actions/catalog';
import { selectCatalog } from '../../store/selectors/basics';
import ProductLinkSheet from './ProductLinkSheet';
import VariationSheet from './VariationSheet';

function meaningOf(settled, catalog) {
  if (!settled) return 'To settle';
  const item = findItem(catalog, settled.productId ?? settled.spoolTypeId);
  return item ? itemLabel(item) : 'No difference';
}

/** A listing with its product, and what each of its sizes and colors means. */
export default function ListingLinks({ listing }) {
  const dispatch = useDispatch();
  const catalog = useSelector(selectCatalog);
  const format = useFormat();
  const [isLinking, setIsLinking] = useState(false);
  const [settling, setSettling] = useState(null);
  const { id, title, sold, digital, product, variations, unsettled } = listing;
  const name = nameFromTitle(title);

  function settleTheRest() {
    for (const variation of variations.filter(({ settled }) => !settled))
      dispatch(settleListingVariation(id, variation, {}));
  }

  return (
    <View className="gap-2">
      <View>
        <Text weight="semibold">{title}</Text>
        <Text size="xs" tone="muted">
          {[
            `${format.number(sold)} sold`,
            digital && 'a download, which costs nothing',
            !product && variations.map(({ value }) => value).join(', '),
          ]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </View>
      {product ? (
        <FieldButton
          label={`product for ${name}`}
          left={<ItemPicture id={product.id} size={24} />}
          text={itemLabel(product)}
          onPress={() => setIsLinking(true)}
        />
      ) : (
        <Button variant="small" icon="link" title="Link a product" about={name} onPress={() => setIsLinking(true)} />
      )}
      {product && variations.length > 0 && (
        <View>
          {variations.map(({ settled, ...variation }) => (
            <AmountRow
              key={variation.key}
              label={`${variation.name}: ${variation.value}`}
              value={meaningOf(settled, catalog)}
              tone={settled ? 'ink' : 'warn'}
              onPress={() => setSettling(variation)}
            />
          ))}
          {unsettled > 1 && (
            <Button variant="small" title="The rest make no difference" about={name} onPress={settleTheRest} />
          )}
        </View>
      )}
      {isLinking && <ProductLinkSheet listing={listing} onClose={() => setIsLinking(false)} />}
      {settling && <VariationSheet listingId={id} variation={settling} onClose={() => setSettling(null)} />}
    </View>
  );
}
