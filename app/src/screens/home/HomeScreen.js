import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Logo from '../../components/Logo';
import { groupedList } from '../../components/RowGroup';
import { ListScreen } from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import Text from '../../components/Text';
import Wrap from '../../components/Wrap';
import { useOpenTab } from '../../navigation/useOpenTab';
import { selectThisMonthReport } from '../../store/selectors/finances';
import { selectHasSales, selectLastSevenDays } from '../../store/selectors/sales';
import ProfitHero from '../finances/ProfitHero';
import NewSaleButton from '../sales/NewSaleButton';
import SaleRow from '../sales/SaleRow';
import ShopStatus from '../shop/ShopStatus';
import SyncButton from '../shop/SyncButton';
import { usePullToSync } from '../shop/useManualSync';
import AlertsBell from './AlertsBell';
import FirstSteps from './FirstSteps';
import RunningLow from './RunningLow';
import Shortcuts from './Shortcuts';
import WeekBars from './WeekBars';

export default function HomeScreen() {
  const report = useSelector(selectThisMonthReport);
  const { sales, days } = useSelector(selectLastSevenDays);
  const hasSales = useSelector(selectHasSales);
  const openTab = useOpenTab();

  const list = {
    ...groupedList(sales, (item) => <SaleRow sale={item} withDay />),
    initialNumToRender: 4,
    refreshControl: usePullToSync(),
    ListEmptyComponent: hasSales ? (
      <Card>
        <Text tone="muted">No sales in the last 7 days.</Text>
      </Card>
    ) : (
      <FirstSteps />
    ),
  };

  return (
    <ListScreen
      title="Layertally"
      isRoot
      left={<Logo size={30} />}
      right={
        <Wrap>
          <SyncButton />
          <AlertsBell />
        </Wrap>
      }
      floating={<NewSaleButton />}
      list={list}
    >
      <ShopStatus />
      <ProfitHero report={report} aside={sales.length > 0 && <WeekBars days={days} />} />
      <Shortcuts />
      <RunningLow />
      {hasSales ? (
        <SectionTitle
          title="Last 7 days"
          className="-my-1.5"
          aside={<Button variant="text" title="See all" about="sales" onPress={() => openTab('Sales')} />}
        />
      ) : (
        <SectionTitle title="First steps" className="mt-1" />
      )}
    </ListScreen>
  );
}
