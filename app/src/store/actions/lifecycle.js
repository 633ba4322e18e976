import { dayOf, startOfDay } from '../../domain/dates';
import { openStore } from '../openStore';
import { sessionChanged } from '../slices/session';
import { refreshAlerts } from './alerts';
import { connectShop } from './connection';
import { refreshPurchases } from './purchases';
import { syncShop } from './sync';

// Etsy's quota is shared by every seller, so glancing at another app and back does not sync again.
const SYNC_AGAIN_AFTER = 5 * 60 * 1000;

export const saveNow =
  () =>
  (_dispatch, _getState, { flush }) =>
    flush();

export const checkDate =
  () =>
  (dispatch, getState, { clock }) => {
    const today = dayOf(clock.now());
    if (today !== getState().session.today) dispatch(sessionChanged({ today }));
  };

const catchUp = (fetchNews) => async (dispatch) => {
  dispatch(checkDate());
  await Promise.all([dispatch(refreshPurchases()), fetchNews && dispatch(fetchNews)]);
  await dispatch(refreshAlerts());
};

export const appLaunched =
  () =>
  (dispatch, _getState, { syncClient }) =>
    dispatch(catchUp(syncClient.isReturning() ? connectShop() : syncShop()));

export const appResumed =
  () =>
  (dispatch, getState, { clock }) => {
    const { shop, session } = getState();
    const isDue = !session.isConnecting && clock.now() - shop.lastSyncAt > SYNC_AGAIN_AFTER;
    return dispatch(catchUp(isDue && syncShop()));
  };

/** What the system runs in the background. One sync after midnight is all that the morning's summary needs. */
export async function runOvernightCheck(services) {
  const { dispatch, getState } = await openStore(services);
  const { shop, settings } = getState();
  const isWanted =
    Object.values(settings.alerts).includes(true) && shop.since < startOfDay(dayOf(services.clock.now()));
  await dispatch(catchUp(isWanted && syncShop()));
  return (await dispatch(saveNow())) && !getState().session.shopProblem;
}
