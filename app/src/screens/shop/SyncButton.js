import { useSelector } from 'react-redux';
import Icon from '../../components/Icon';
import Spinner from '../../components/Spinner';
import Tap from '../../components/Tap';
import Text from '../../components/Text';
import { dayOf } from '../../domain/dates';
import { useFormat } from '../../hooks/useFormat';
import { selectShop, selectToday } from '../../store/selectors/basics';
import { useManualSync } from './useManualSync';

/** When the shop was last synced. Pressing it syncs, for those who cannot pull a list. */
export default function SyncButton() {
  const { state: connection, lastSyncAt } = useSelector(selectShop);
  const isSyncing = useSelector((state) => state.session.syncProgress !== null);
  const today = useSelector(selectToday);
  const format = useFormat();
  const sync = useManualSync();
  if (connection !== 'connected') return null;

  const when = lastSyncAt && (dayOf(lastSyncAt) === today ? format.time(lastSyncAt) : format.day(dayOf(lastSyncAt)));
  const status = isSyncing ? 'Syncing' : when ? `Synced ${when}` : 'Not synced';
  return (
    <Tap label={[status, 'sync now']} onPress={sync} className="min-h-11 flex-row items-center gap-1">
      {isSyncing ? <Spinner tone="muted" /> : <Icon name="sync" size={14} tone="muted" />}
      <Text size="xs" weight="medium" tone="muted">
        {status}
      </Text>
    </Tap>
  );
}
