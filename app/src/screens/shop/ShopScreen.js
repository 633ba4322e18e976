import { useDispatch, useSelector } from 'react-redux';
import AmountRow from '../../components/AmountRow';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import EmptyState from '../../components/EmptyState';
import IconTile from '../../components/IconTile';
import { useAsk } from '../../components/overlay/DialogHost';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import Wrap from '../../components/Wrap';
import { dayOf } from '../../domain/dates';
import { useFormat } from '../../hooks/useFormat';
import { disconnectShop } from '../../store/actions/connection';
import { selectShop } from '../../store/selectors/basics';
import ConnectButton from './ConnectButton';
import ShopStatus from './ShopStatus';
import TrademarkNotice from './TrademarkNotice';
import { useManualSync } from './useManualSync';

const STATES = {
  connected: { label: 'Connected, read-only', icon: 'checkmark-circle', tone: 'gain' },
  expired: { label: 'Needs reconnecting', icon: 'alert-circle', tone: 'warn' },
};

export default function ShopScreen({ navigation }) {
  const dispatch = useDispatch();
  const shop = useSelector(selectShop);
  const isSyncing = useSelector((state) => state.session.syncProgress !== null);
  const format = useFormat();
  const ask = useAsk();
  const sync = useManualSync();
  const isLinked = shop.state !== 'disconnected';

  async function disconnect() {
    const keep = { title: 'Disconnect, keep its orders', value: { removeOrders: false } };
    const remove = { title: 'Remove its orders too', variant: 'danger', value: { removeOrders: true } };
    const question = isLinked
      ? {
          title: `Disconnect ${shop.name}?`,
          text: 'Layertally forgets its access, and no new orders arrive.',
          choices: [keep, remove],
        }
      : {
          title: `Remove the orders of ${shop.name}?`,
          text: 'Your products, stock and manual sales stay.',
          choices: [{ ...remove, title: 'Remove' }],
        };
    const choice = await ask(question);
    if (choice) dispatch(disconnectShop(choice));
  }

  return (
    <Screen title="Shop">
      <ShopStatus />
      {isLinked ? (
        <Card tight>
          <Row left={<IconTile icon="storefront" tone="info" />} title={shop.name}>
            <Wrap>
              <Badge {...STATES[shop.state]} />
            </Wrap>
          </Row>
          <Divider className="mb-2" />
          <AmountRow label="Last sync" value={shop.lastSyncAt ? format.moment(shop.lastSyncAt) : 'Not finished yet'} />
          <AmountRow label="Orders since" value={format.longDay(dayOf(shop.from))} />
          <AmountRow label="Pays out in" value={shop.currency ?? 'Not known yet'} />
          {shop.state === 'connected' && (
            <Button title="Sync now" icon="sync" variant="tinted" busy={isSyncing} onPress={sync} className="my-2" />
          )}
        </Card>
      ) : (
        <EmptyState
          icon="storefront"
          tone="info"
          title="No shop connected"
          text="Layertally reads your orders and Etsy’s exact fees. It cannot change your shop, and no buyer’s name or address reaches it."
        >
          <ConnectButton />
        </EmptyState>
      )}
      {shop.id && (
        <>
          <RowGroup>
            <Row
              left={<IconTile icon="link" />}
              title="Listings"
              detail="Which product each one is"
              onPress={() => navigation.navigate('Listings')}
            />
          </RowGroup>
          <Button
            variant="danger"
            title={isLinked ? 'Disconnect' : `Remove the orders of ${shop.name}`}
            onPress={disconnect}
          />
        </>
      )}
      <TrademarkNotice />
    </Screen>
  );
}
