import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Hero from '../../components/Hero';
import Row from '../../components/Row';
import { groupedList } from '../../components/RowGroup';
import { ListScreen } from '../../components/Screen';
import Text from '../../components/Text';
import Wrap from '../../components/Wrap';
import { shortageText } from '../../domain/printQueue';
import { saleTitle } from '../../domain/saleList';
import { useFormat } from '../../hooks/useFormat';
import { selectToday } from '../../store/selectors/basics';
import { selectPendingOrders } from '../../store/selectors/stock';
import { shippingBadge } from '../sales/saleBadges';
import { SalePicture } from '../sales/SaleRow';
import ConnectButton from '../shop/ConnectButton';
import ShopStatus from '../shop/ShopStatus';
import SyncButton from '../shop/SyncButton';
import { usePullToSync } from '../shop/useManualSync';

const READINESS = {
  ready: { label: 'Ready', icon: 'checkmark-circle', tone: 'gain' },
  short_filament: { label: 'Short on filament', icon: 'alert-circle', tone: 'loss' },
  short_parts: { label: 'Short on parts', icon: 'alert-circle', tone: 'loss' },
  short_stock: { label: 'Not on the shelf', icon: 'alert-circle', tone: 'loss' },
  unlinked: { label: 'Not linked to a product', icon: 'link', tone: 'info' },
  no_recipe: { label: 'No recipe to check', icon: 'help-circle', tone: 'info' },
};

function OrderRow({ sale, readiness, shortages, minutes }) {
  const navigation = useNavigation();
  const format = useFormat();
  const title = useSelector((state) => saleTitle(sale, state.catalog));
  const badges = [shippingBadge(sale, useSelector(selectToday), format), READINESS[readiness]];
  const printing =
    minutes === null
      ? 'Print time not known'
      : minutes === 0
        ? 'Nothing to print'
        : `${format.duration(minutes)} to print`;
  const variations = sale.lines.flatMap((line) => line.variations.map(({ value }) => value)).join(', ');
  const short = shortageText(shortages, format);

  return (
    <Row
      left={<SalePicture sale={sale} />}
      title={title}
      detail={[variations, printing].filter(Boolean).join(' · ')}
      spoken={[...badges.map(({ label }) => label), short]}
      onPress={() => navigation.navigate('Receipt', { saleId: sale.id })}
    >
      <Wrap tight className="pt-0.5">
        {badges.map((badge) => (
          <Badge key={badge.label} {...badge} />
        ))}
      </Wrap>
      {short !== '' && (
        <Text size="xs" weight="medium" tone="loss" className="pt-0.5">
          {short}
        </Text>
      )}
    </Row>
  );
}

export default function PendingOrdersScreen({ navigation }) {
  const { rows, minutes, untimed, overdue, ready } = useSelector(selectPendingOrders);
  const hasShop = useSelector((state) => state.shop.state !== 'disconnected');
  const format = useFormat();

  const list = {
    ...groupedList(rows, (item) => <OrderRow {...item} />),
    keyExtractor: ({ sale }) => sale.id,
    initialNumToRender: 6,
    refreshControl: usePullToSync(),
    ListEmptyComponent: (
      <EmptyState
        icon="checkmark-done"
        tone="gain"
        title="Nothing is waiting to ship"
        text="Shop orders appear here by ship date, checked against your stock."
      >
        {hasShop ? (
          <Button variant="tinted" title="See what to print next" onPress={() => navigation.navigate('PrintNext')} />
        ) : (
          <ConnectButton />
        )}
      </EmptyState>
    ),
  };
  const counts = [
    format.count(rows.length, 'order'),
    `${format.number(ready)} ready`,
    overdue > 0 && `${format.number(overdue)} overdue`,
    untimed > 0 && `${format.number(untimed)} with no print time`,
  ];

  return (
    <ListScreen title="Pending orders" right={<SyncButton />} list={list}>
      <ShopStatus />
      {rows.length > 0 && (
        <Hero
          title={`Printing still to run${untimed > 0 && minutes > 0 ? ', at least' : ''}`}
          figure={untimed > 0 && minutes === 0 ? 'Not known' : format.duration(minutes)}
          detail={counts.filter(Boolean).join(' · ')}
        />
      )}
    </ListScreen>
  );
}
