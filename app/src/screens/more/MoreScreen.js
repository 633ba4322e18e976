import { useSelector } from 'react-redux';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Hub from '../../components/Hub';
import Screen from '../../components/Screen';
import { isPro, PLAN_NAMES } from '../../domain/plan';
import { useOpenPaywall } from '../../hooks/usePlan';
import { selectEntitlement } from '../../store/selectors/basics';

// prettier-ignore
const GROUPS = [
  [
    { route: 'Calculator', icon: 'calculator', tone: 'brand', title: 'Pricing calculator', detail: 'A price that holds after fees' },
    { route: 'PendingOrders', icon: 'time', tone: 'info', title: 'Pending orders', detail: 'What to print, by ship date', feature: 'pendingOrders' },
    { route: 'PrintNext', icon: 'list', tone: 'warn', title: 'Print next', detail: 'What the shelf needs', feature: 'printNext' },
  ],
  [
    { route: 'Insights', icon: 'trending-up', tone: 'gain', title: 'Insights', detail: 'Profit per print hour', feature: 'insights' },
    { route: 'PrinterCheck', icon: 'speedometer', tone: 'brand', title: 'Printer check', detail: 'Do you need another?', feature: 'printerCheck' },
    { route: 'Finances', icon: 'wallet', tone: 'info', title: 'Finances', detail: 'Profit, loss and expenses' },
  ],
  [{ route: 'Settings', icon: 'settings', tone: 'muted', title: 'Settings', detail: 'Shop, alerts and backup' }],
];

export default function MoreScreen() {
  const entitlement = useSelector(selectEntitlement);
  const openPaywall = useOpenPaywall();
  const plan = isPro(entitlement) ? (
    <Badge label={PLAN_NAMES[entitlement.pro]} icon="sparkles" tone="brand" />
  ) : (
    <Button variant="text" icon="sparkles" title="Get Pro" onPress={() => openPaywall()} />
  );
  return (
    <Screen title="More" isRoot right={plan}>
      {GROUPS.map((entries) => (
        <Hub key={entries[0].route} entries={entries} />
      ))}
    </Screen>
  );
}
