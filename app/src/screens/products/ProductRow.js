import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import Badge from '../../components/Badge';
import ItemPicture from '../../components/ItemPicture';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Wrap from '../../components/Wrap';
import { productFigures } from '../../domain/products';
import { useFormat } from '../../hooks/useFormat';
import { selectCatalog } from '../../store/selectors/basics';
import { selectStock } from '../../store/selectors/stock';

function stockBadge({ type }, level, format) {
  if (type !== 'stocked')
    return type === 'bundle' ? { label: 'Bundle', icon: 'albums', tone: 'brand' } : { label: 'Made to order' };
  if (level > 0) return { label: `${format.number(level)} in stock`, icon: 'cube', tone: 'info' };
  return { label: level < 0 ? `${format.number(-level)} short` : 'Out of stock', icon: 'alert-circle', tone: 'loss' };
}

export default memo(function ProductRow({ product }) {
  const navigation = useNavigation();
  const format = useFormat();
  const { cost, outcome } = productFigures(product, useSelector(selectCatalog));
  const badge = stockBadge(
    product,
    useSelector((state) => selectStock(state).get(product.id)?.level),
    format,
  );
  const costText = cost === null ? 'Needs a cost' : `Costs ${format.money(cost)}`;

  return (
    <Row
      left={<ItemPicture id={product.id} />}
      title={product.name}
      spoken={[badge.label, costText]}
      value={product.listPrice === null ? 'No price' : format.money(product.listPrice)}
      note={outcome && `${format.percent(outcome.margin)} margin`}
      onPress={() => navigation.navigate('ProductForm', { productId: product.id })}
    >
      <Wrap tight>
        <Badge {...badge} />
        {cost === null ? (
          <Badge label={costText} icon="alert-circle" tone="warn" />
        ) : (
          <Text size="xs" tone="muted">
            {costText}
          </Text>
        )}
      </Wrap>
    </Row>
  );
});
