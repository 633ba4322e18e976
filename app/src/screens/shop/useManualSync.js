import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useStore } from 'react-redux';
import { useNotify } from '../../components/overlay/NoticeHost';
import { useTheme } from '../../components/Theme';
import { countRecords } from '../../domain/monthly';
import { useFormat } from '../../hooks/useFormat';
import { syncShop } from '../../store/actions/sync';

/** A sync that the seller asked for, which therefore reports its result. */
export function useManualSync() {
  const { dispatch, getState } = useStore();
  const notify = useNotify();
  const format = useFormat();
  return async () => {
    const before = countRecords(getState().sales);
    await dispatch(syncShop());
    const { sales, session, shop } = getState();
    const added = countRecords(sales) - before;
    if (shop.state === 'connected' && !session.shopProblem)
      notify(added > 0 ? `Synced ${format.count(added, 'new order')}` : 'Synced. No new orders.');
  };
}

export function usePullToSync() {
  const sync = useManualSync();
  const { colors } = useTheme();
  const [isPulled, setIsPulled] = useState(false);

  async function pull() {
    setIsPulled(true);
    await sync();
    setIsPulled(false);
  }
  return <RefreshControl refreshing={isPulled} onRefresh={pull} tintColor={colors.brand} colors={[colors.brand]} />;
}
