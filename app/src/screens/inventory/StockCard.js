import { memo } from 'react';
import { View } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import ItemPicture from '../../components/ItemPicture';
import Meter from '../../components/Meter';
import Row from '../../components/Row';
import Stepper from '../../components/Stepper';
import Text from '../../components/Text';
import Wrap from '../../components/Wrap';
import { SWATCHES } from '../../constants/theme';
import { isSpool, itemName, spoolsIn } from '../../domain/stock';
import { useFormat } from '../../hooks/useFormat';
import { useAllows } from '../../hooks/usePlan';
import { stepStock } from '../../store/actions/stock';
import { selectStock } from '../../store/selectors/stock';
import { countOf, forecastBadge, levelText, priceText } from './itemWords';

/** A spool type, part or stocked product, with its count and how long that will last. */
export default memo(function StockCard({ id, onOpen }) {
  const dispatch = useDispatch();
  const row = useSelector((state) => selectStock(state).get(id), shallowEqual);
  const hasForecast = useAllows('forecast');
  const format = useFormat();
  if (!row) return null;

  const { item, level } = row;
  const badge = forecastBadge(row, hasForecast);
  return (
    <Card tight>
      <View className="flex-row flex-wrap items-center justify-end gap-x-1">
        <View className="shrink grow basis-[7.5rem]">
          <Row
            left={<ItemPicture id={id} />}
            title={itemName(item)}
            detail={item.type ? 'Stocked product' : priceText(item, format)}
            right={null}
            onPress={onOpen && (() => onOpen(id))}
          />
        </View>
        <Stepper
          label={itemName(item)}
          value={countOf(row)}
          onStep={(direction) => dispatch(stepStock(id, direction))}
        />
      </View>
      <View className="gap-2 py-1">
        {isSpool(item) && <Meter share={spoolsIn(level, item.netGrams).fullness} color={SWATCHES[item.swatch]} />}
        <Wrap className="justify-between pb-1">
          <Text
            size="xs"
            weight={level < 0 ? 'semibold' : 'regular'}
            tone={level < 0 ? 'loss' : 'muted'}
            className="shrink"
          >
            {levelText(row, format)}
          </Text>
          {badge && <Badge {...badge} />}
        </Wrap>
      </View>
    </Card>
  );
});
