import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import ItemPicture from '../../components/ItemPicture';
import Meter from '../../components/Meter';
import { undoWith, useNotify } from '../../components/overlay/NoticeHost';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Wrap from '../../components/Wrap';
import { ratio } from '../../domain/money';
import { findItem, itemLabel } from '../../domain/stock';
import { useFormat } from '../../hooks/useFormat';
import { saveItem } from '../../store/actions/catalog';

function BreakEven({ product, row: { averagePaid, paidInShop, breakEven } }) {
  const dispatch = useDispatch();
  const notify = useNotify();
  const format = useFormat();
  const { price, listPrice, discount } = breakEven;
  const setListPrice = (amount) => dispatch(saveItem('products', { id: product.id, listPrice: amount }));

  function adopt() {
    setListPrice(listPrice);
    notify(
      `List price is now ${format.money(listPrice)}.${paidInShop > 0 ? ' Change it on Etsy too.' : ''}`,
      undoWith(() => setListPrice(product.listPrice)),
    );
  }

  const afterDiscount = listPrice > price ? `, after its usual ${format.percent(discount, 1)} discount` : '';
  return (
    <Wrap className="justify-between pt-2">
      <Text
        size="xs"
        tone="muted"
        className="shrink grow basis-[9rem]"
      >{`Sells for ${format.money(averagePaid)}. It matches the average at ${format.money(price)}${afterDiscount}.`}</Text>
      {product.listPrice >= listPrice ? (
        <Badge label={`Listed at ${format.money(product.listPrice)}`} icon="checkmark-circle" tone="gain" />
      ) : (
        <Button
          variant="small"
          title={`List at ${format.money(listPrice)}`}
          about={product.name}
          onPress={adopt}
          className="shrink"
        />
      )}
    </Wrap>
  );
}

export default function EarnerRow({ row, best }) {
  const navigation = useNavigation();
  const product = useSelector((state) => findItem(state.catalog, row.id));
  const format = useFormat();
  return (
    <View className="pb-3">
      <Row
        left={<ItemPicture id={row.id} />}
        title={itemLabel(product)}
        detail={`${format.number(row.qty)} sold · ${format.hours(row.hours)}`}
        value={format.money(row.perHour)}
        valueTone={row.perHour < 0 ? 'loss' : 'ink'}
        note="per hour"
        onPress={() => navigation.navigate('ProductForm', { productId: row.id })}
      />
      <Meter share={ratio(row.perHour, best) ?? 0} />
      {row.breakEven && !product.deleted && <BreakEven product={product} row={row} />}
    </View>
  );
}
