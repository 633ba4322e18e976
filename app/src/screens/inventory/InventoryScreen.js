import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import Chips from '../../components/Chips';
import Columns from '../../components/Columns';
import EmptyState from '../../components/EmptyState';
import SearchField from '../../components/form/SearchField';
import Locked from '../../components/Locked';
import { CardGap, ListScreen } from '../../components/Screen';
import { itemsMatching } from '../../domain/stock';
import { useAllows } from '../../hooks/usePlan';
import { selectParts, selectSpoolTypes, selectStockedProducts } from '../../store/selectors/catalog';
import BatchSheet from './BatchSheet';
import FailedPrintSheet from './FailedPrintSheet';
import PartSheet from './PartSheet';
import SpoolTypeSheet from './SpoolTypeSheet';
import StockCard from './StockCard';

const SEARCH_FROM = 12;

const SPOOLS = {
  label: 'Spools',
  select: selectSpoolTypes,
  addTitle: 'Add spool',
  AddSheet: SpoolTypeSheet,
  empty: {
    icon: 'layers',
    title: 'No spools yet',
    text: 'Scan the barcode on a box, or add one by hand. Sales then count the grams down.',
  },
};
const PARTS = {
  label: 'Parts',
  select: selectParts,
  addTitle: 'Add part',
  AddSheet: PartSheet,
  empty: {
    icon: 'construct',
    tone: 'info',
    title: 'No parts yet',
    text: 'Add the magnets, screws and key rings that you buy by the pack.',
  },
};

export default function InventoryScreen({ navigation }) {
  const [segment, setSegment] = useState(SPOOLS);
  const [typed, setTyped] = useState('');
  const [{ OpenSheet }, setOpen] = useState({});
  const items = useSelector(segment.select);
  const hasStockedProducts = useSelector(selectStockedProducts).length > 0;
  const hasParts = useAllows('parts');
  const hasSearch = items.length >= SEARCH_FROM;
  const query = useDeferredValue(hasSearch ? typed : '');
  const isLocked = segment === PARTS && !hasParts;
  const found = useMemo(() => (isLocked ? [] : itemsMatching(items, query)), [isLocked, items, query]);

  const open = (Sheet) => () => setOpen({ OpenSheet: Sheet });
  const openItem = useCallback((itemId) => navigation.navigate('StockItem', { itemId }), [navigation]);
  const segments = [SPOOLS, PARTS].map((value) => ({
    value,
    label: value.label,
    isLocked: value === PARTS && !hasParts,
  }));

  const empty =
    items.length > 0 ? (
      <EmptyState icon="search" tone="muted" title="Nothing matches" />
    ) : (
      <EmptyState {...segment.empty}>
        <Button variant="tinted" icon="add" title="Add one by hand" onPress={open(segment.AddSheet)} />
      </EmptyState>
    );
  const list = {
    data: found,
    renderItem: ({ item }) => <StockCard id={item.id} onOpen={openItem} />,
    initialNumToRender: 4,
    ItemSeparatorComponent: CardGap,
    ListEmptyComponent: isLocked ? <Locked feature="parts" /> : empty,
  };

  return (
    <ListScreen
      title="Inventory"
      isRoot
      right={
        !isLocked && <Button variant="text" icon="add" title={segment.addTitle} onPress={open(segment.AddSheet)} />
      }
      list={list}
    >
      <Chips fill label="Show" options={segments} value={segment} onChange={setSegment} />
      <Columns>
        <Button
          icon="barcode"
          title="Scan barcode"
          onPress={() => navigation.navigate('BarcodeScan')}
          className="grow"
        />
        <Button
          variant="tinted"
          icon="close-circle-outline"
          title="Failed print"
          onPress={open(FailedPrintSheet)}
          className="grow"
        />
      </Columns>
      {hasStockedProducts && (
        <Button variant="small" icon="cube-outline" title="Printed a batch" onPress={open(BatchSheet)} />
      )}
      {hasSearch && !isLocked && (
        <SearchField label={`Search ${segment.label.toLowerCase()}`} value={typed} onChangeText={setTyped} />
      )}
      {OpenSheet && <OpenSheet onClose={() => setOpen({})} />}
    </ListScreen>
  );
}
