import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AmountRow from '../../components/AmountRow';
import { ProBadge } from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Columns from '../../components/Columns';
import IconButton from '../../components/IconButton';
import Locked from '../../components/Locked';
import Missing from '../../components/Missing';
import { useAsk } from '../../components/overlay/DialogHost';
import { groupedList } from '../../components/RowGroup';
import Screen, { ListScreen } from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import Text from '../../components/Text';
import { DEFAULT_LOW_STOCK_WEEKS, isPart, isSpool } from '../../domain/stock';
import { useFormat } from '../../hooks/useFormat';
import { useAllows, useOpenPaywall } from '../../hooks/usePlan';
import { removeBarcode, tableOf } from '../../store/actions/catalog';
import { selectItemHistory, selectStock } from '../../store/selectors/stock';
import BatchSheet from './BatchSheet';
import HistoryRow from './HistoryRow';
import { RecountSheet, RestockSheet, ThresholdSheet } from './ItemSheets';
import PartSheet from './PartSheet';
import SpoolTypeSheet from './SpoolTypeSheet';
import StockCard from './StockCard';
import { useDeleteItem } from './useDeleteItem';

const RECOUNT = { title: 'Recount', icon: 'calculator-outline', Sheet: RecountSheet };

const KINDS = {
  spoolTypes: {
    title: 'Spool type',
    EditSheet: SpoolTypeSheet,
    actions: [{ ...RECOUNT, title: 'Weigh or recount', icon: 'scale-outline' }],
  },
  parts: {
    title: 'Part',
    EditSheet: PartSheet,
    actions: [RECOUNT, { title: 'Add a pack', icon: 'add', Sheet: RestockSheet }],
  },
  products: { title: 'Stock', actions: [RECOUNT, { title: 'Log a batch', icon: 'add', Sheet: BatchSheet }] },
};

function Facts({ row: { item, weeklyUsage }, onThreshold }) {
  const dispatch = useDispatch();
  const format = useFormat();
  const ask = useAsk();
  const openPaywall = useOpenPaywall();

  async function forget(code) {
    const question = {
      title: 'Forget this barcode?',
      text: code,
      choices: [{ title: 'Forget it', variant: 'danger' }],
    };
    if (await ask(question)) dispatch(removeBarcode(item, code));
  }

  return (
    <Card tight>
      {useAllows('forecast') ? (
        <>
          <AmountRow
            tall
            label="Used in a week"
            value={isSpool(item) ? format.grams(weeklyUsage, 0) : format.number(weeklyUsage, 1)}
          />
          <AmountRow
            label="Warn me below"
            value={format.count(item.lowStockWeeks ?? DEFAULT_LOW_STOCK_WEEKS, 'week')}
            onPress={onThreshold}
          />
        </>
      ) : (
        <AmountRow
          label="How long it will last"
          badge={<ProBadge />}
          spoken="Pro"
          onPress={() => openPaywall('forecast')}
        />
      )}
      {item.barcodes?.map((code) => (
        <AmountRow key={code} label="Barcode" value={code} onPress={() => forget(code)} />
      ))}
    </Card>
  );
}

function StockItem({ navigation, row }) {
  const { item } = row;
  const { events } = useSelector((state) => selectItemHistory(state, item.id));
  const deleteItem = useDeleteItem(() => navigation.goBack());
  const [{ OpenSheet }, setOpen] = useState({});
  const { title, EditSheet, actions } = KINDS[tableOf(item)];
  const open = (Sheet) => () => setOpen({ OpenSheet: Sheet });

  const tools = EditSheet && (
    <View className="-mr-3 flex-row">
      <IconButton icon="trash-outline" size={22} tone="loss" label="Delete" onPress={() => deleteItem(item)} />
      <IconButton icon="create-outline" tone="brand" label="Edit" onPress={open(EditSheet)} />
    </View>
  );
  const list = {
    ...groupedList(events, (event) => <HistoryRow item={item} event={event} />),
    keyExtractor: (event, at) => `${event.source.id} ${events.length - at}`,
    initialNumToRender: 5,
    ListEmptyComponent: <Text tone="muted">Nothing has come in or gone out yet.</Text>,
  };

  return (
    <ListScreen title={title} right={tools} list={list}>
      <StockCard id={item.id} />
      <Columns>
        {actions.map(({ Sheet, ...button }) => (
          <Button key={button.title} variant="tinted" {...button} onPress={open(Sheet)} />
        ))}
      </Columns>
      <Facts row={row} onThreshold={open(ThresholdSheet)} />
      <SectionTitle title="History" className="mt-1" />
      {OpenSheet && <OpenSheet stored={item} onClose={() => setOpen({})} />}
    </ListScreen>
  );
}

export default function StockItemScreen({ navigation, route }) {
  const row = useSelector((state) => selectStock(state).get(route.params.itemId));
  const hasParts = useAllows('parts');
  if (!row) return <Missing title="Stock" what="item" />;
  if (hasParts || !isPart(row.item)) return <StockItem navigation={navigation} row={row} />;
  return (
    <Screen title="Part">
      <Locked feature="parts" />
    </Screen>
  );
}
