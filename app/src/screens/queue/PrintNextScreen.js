import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import ItemPicture from '../../components/ItemPicture';
import Row from '../../components/Row';
import { CardGap, ListScreen } from '../../components/Screen';
import Text from '../../components/Text';
import Wrap from '../../components/Wrap';
import { weeksInWords } from '../../domain/forecast';
import { shortageText, WEEKS_TO_COVER } from '../../domain/printQueue';
import { useFormat } from '../../hooks/useFormat';
import { useOpenTab } from '../../navigation/useOpenTab';
import { selectPrintNext } from '../../store/selectors/stock';
import BatchSheet from '../inventory/BatchSheet';
import { levelText } from '../inventory/itemWords';

function reasonFor(row, format) {
  if (row.weeksLeft === null) return `${levelText(row, format)}, and no recent sales.`;
  const cover = row.level > 0 ? `, enough for ${weeksInWords(row.weeksLeft)}` : '';
  return `Sells ${format.number(row.weeklyUsage, 1)} a week. ${levelText(row, format)}${cover}.`;
}

function Suggestion({ row, onLog }) {
  const navigation = useNavigation();
  const format = useFormat();
  const { item, qty, minutes, missing } = row;
  const advice =
    qty > 0
      ? {
          value: `Print ${format.number(qty)}`,
          valueTone: 'brand',
          note: minutes === null ? 'No print time' : format.duration(minutes),
        }
      : { value: 'Enough', valueTone: 'gain' };

  return (
    <Card tight>
      <Row
        left={<ItemPicture id={item.id} />}
        title={item.name}
        {...advice}
        onPress={() => navigation.navigate('StockItem', { itemId: item.id })}
      />
      <View className="gap-2 pb-2">
        <Text tone="muted">{reasonFor(row, format)}</Text>
        {missing.length > 0 && (
          <Text weight="medium" tone="loss">
            {shortageText(missing, format)}
          </Text>
        )}
        {qty > 0 && (
          <Wrap className="justify-between">
            {missing.length > 0 && <Badge label="Materials short" icon="alert-circle" tone="loss" />}
            {missing.length === 0 &&
              (item.recipe.length > 0 ? (
                <Badge label="Materials in stock" icon="checkmark-circle" tone="gain" />
              ) : (
                <Badge label="No recipe to check" />
              ))}
            <Button variant="small" icon="add" title="Log the batch" about={item.name} onPress={onLog} />
          </Wrap>
        )}
      </View>
    </Card>
  );
}

export default function PrintNextScreen() {
  const rows = useSelector(selectPrintNext);
  const openTab = useOpenTab();
  const [logging, setLogging] = useState(null);

  const list = {
    data: rows,
    keyExtractor: ({ item }) => item.id,
    initialNumToRender: 5,
    renderItem: ({ item: row }) => <Suggestion row={row} onLog={() => setLogging(row)} />,
    ItemSeparatorComponent: CardGap,
    ListEmptyComponent: (
      <EmptyState
        icon="list"
        title="No stocked products yet"
        text="Set a product’s type to Stocked, and its sales will tell you when to print more."
      >
        <Button title="Go to products" onPress={() => openTab('Products')} />
      </EmptyState>
    ),
  };

  return (
    <ListScreen title="Print next" list={list}>
      {rows.length > 0 && (
        <Text tone="muted">{`What runs out soonest comes first. Each batch covers ${WEEKS_TO_COVER} weeks of sales.`}</Text>
      )}
      {logging && <BatchSheet stored={logging.item} qty={logging.qty} onClose={() => setLogging(null)} />}
    </ListScreen>
  );
}
