import { useDeferredValue, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Chips from '../../components/Chips';
import EmptyState from '../../components/EmptyState';
import SearchField from '../../components/form/SearchField';
import { GroupedRow } from '../../components/RowGroup';
import { ListScreen } from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import SideScroll from '../../components/SideScroll';
import Text from '../../components/Text';
import { isDay } from '../../domain/dates';
import { SALE_FILTERS, salesByDay } from '../../domain/saleList';
import { keptText } from '../../domain/totals';
import { useFormat } from '../../hooks/useFormat';
import { selectSales } from '../../store/selectors/basics';
import { selectHasSales, selectTotalsBetween } from '../../store/selectors/sales';
import LinkPrompt from '../listings/LinkPrompt';
import ConnectButton from '../shop/ConnectButton';
import ShopStatus from '../shop/ShopStatus';
import SyncButton from '../shop/SyncButton';
import { usePullToSync } from '../shop/useManualSync';
import NewSaleButton from './NewSaleButton';
import SaleRow from './SaleRow';

const FILTERS = Object.entries(SALE_FILTERS).map(([value, { label }]) => ({ value, label }));
const PAGE = 100;

const rowsOf = (days) =>
  days.flatMap(({ day, sales, totals }) => [
    { id: day, day, totals },
    ...sales.map((sale, at) => ({ id: sale.id, sale, isFirst: at === 0, isLast: at === sales.length - 1 })),
  ]);

function DayHeading({ day, totals, isFirst }) {
  const format = useFormat();
  const kept = (
    <Text weight="medium" tone="muted" className="shrink">
      {keptText(totals, format)}
    </Text>
  );
  return <SectionTitle title={format.relativeDay(day)} aside={kept} className={`px-1 pb-2 ${isFirst ? '' : 'pt-5'}`} />;
}

const renderItem = ({ item: { sale, ...row }, index }) =>
  sale ? (
    <GroupedRow {...row}>
      <SaleRow sale={sale} />
    </GroupedRow>
  ) : (
    <DayHeading {...row} isFirst={index === 0} />
  );

function Period({ from, to, onClear }) {
  const totals = useSelector((state) => selectTotalsBetween(state, from, to));
  const format = useFormat();
  return (
    <Banner
      tone="info"
      icon="calendar"
      title={format.dayRange(from, to)}
      text={keptText(totals, format)}
      actions={[{ title: 'Show all dates', onPress: onClear }]}
    />
  );
}

function NoSales() {
  const hasShop = useSelector((state) => state.shop.state !== 'disconnected');
  return (
    <EmptyState icon="receipt" title="No sales yet — log one or connect your shop">
      <NewSaleButton Control={Button} title="Log a sale" icon="add" />
      {!hasShop && <ConnectButton variant="tinted" />}
    </EmptyState>
  );
}

export default function SalesScreen({ navigation, route: { params = {} } }) {
  const sales = useSelector(selectSales);
  const hasSales = useSelector(selectHasSales);
  const [typed, setTyped] = useState('');
  const [wanted, setWanted] = useState(PAGE);
  const query = useDeferredValue(typed);
  const filter = FILTERS.some(({ value }) => value === params.filter) ? params.filter : 'all';
  const [from, to] = isDay(params.from) && isDay(params.to) ? [params.from, params.to] : [];

  const { rows, hasMore } = useMemo(() => {
    const found = salesByDay(sales, { filter, query, from, to, wanted });
    return { rows: rowsOf(found.days), hasMore: found.hasMore };
  }, [sales, filter, query, from, to, wanted]);

  const clearDates = () => navigation.setParams({ from: undefined, to: undefined });
  function showAll() {
    setTyped('');
    navigation.replaceParams({});
  }

  const noMatch = (
    <EmptyState icon="search" tone="muted" title="No sales match">
      <Button variant="tinted" title="Show all sales" onPress={showAll} />
    </EmptyState>
  );
  const list = {
    data: rows,
    renderItem,
    refreshControl: usePullToSync(),
    onEndReached: () => hasMore && setWanted(wanted * 2),
    ListEmptyComponent: hasSales ? noMatch : <NoSales />,
  };

  return (
    <ListScreen title="Sales" isRoot right={<SyncButton />} floating={hasSales && <NewSaleButton />} list={list}>
      <ShopStatus />
      {hasSales && (
        <>
          <SearchField label="Search products or order numbers" value={typed} onChangeText={setTyped} />
          <SideScroll>
            <Chips
              label="Filter"
              options={FILTERS}
              value={filter}
              onChange={(value) => navigation.setParams({ filter: value })}
            />
          </SideScroll>
          {from && <Period from={from} to={to} onClear={clearDates} />}
          {filter === 'needsCost' && <LinkPrompt />}
        </>
      )}
    </ListScreen>
  );
}
