import isEqual from 'fast-deep-equal';
import { latestSummaries, lowStockAlert, upcomingSummaries } from '../../domain/alerts';
import { allows } from '../../domain/plan';
import { selectFormat } from '../selectors/basics';
import { selectLowStock } from '../selectors/stock';
import { inboxFilled, lowItemsReported, permissionAsked } from '../slices/alerts';
import { sessionChanged } from '../slices/session';

/** An item alerts once for each fall below its threshold. */
function newLowStockAlerts(state) {
  const fallen = selectLowStock(state).filter(({ item }) => !state.alerts.lowItemIds.includes(item.id));
  if (fallen.length === 0 || !state.settings.alerts.lowStock) return [];
  return [lowStockAlert(fallen, allows(state.entitlement, 'forecast'), selectFormat(state))];
}

const noteLowItems = (state) => (dispatch) => {
  const ids = selectLowStock(state).map(({ item }) => item.id);
  if (!isEqual(ids, state.alerts.lowItemIds)) dispatch(lowItemsReported(ids));
};

const fillInbox =
  () =>
  (dispatch, getState, { clock }) => {
    const [state, at] = [getState(), clock.now()];
    const { inboxCheckedAt } = state.alerts;
    const summaries = latestSummaries(state, state.settings.alerts, at, selectFormat(state));
    const arrived = [
      ...newLowStockAlerts(state),
      ...summaries.filter((alert) => inboxCheckedAt && alert.at > inboxCheckedAt),
    ];
    if (arrived.length > 0 || !inboxCheckedAt) dispatch(inboxFilled({ arrived, at }));
    dispatch(noteLowItems(state));
  };

const notify =
  (ask) =>
  async (dispatch, getState, { notifier, clock, jobs }) => {
    let isAllowed = await notifier.isAllowed();
    const state = getState();
    const immediate = newLowStockAlerts(state);
    const upcoming = upcomingSummaries(state, state.settings.alerts, clock.now(), selectFormat(state));

    const matters = immediate.length + upcoming.length > 0;
    if (isAllowed || ask === 'now' || (ask === 'if_needed' && matters && !state.alerts.hasAsked)) {
      isAllowed ||= await notifier.ask();
      dispatch(permissionAsked());
    }
    dispatch(sessionChanged({ notificationsAllowed: isAllowed }));
    if (!isAllowed) return;

    for (const alert of immediate) await notifier.show(alert);
    dispatch(noteLowItems(state));
    if (!isEqual(upcoming, jobs.scheduledAlerts)) await notifier.schedule(upcoming);
    jobs.scheduledAlerts = upcoming;
  };

/** Brings alerts in line with the books. Permission is asked for `now`, or once `if_needed`, and never at a launch. */
export const refreshAlerts =
  ({ ask } = {}) =>
  (dispatch, getState, { notifier, jobs }) => {
    const refresh = () => getState().settings.onboarded && dispatch(notifier ? notify(ask) : fillInbox());
    function showAsOff(error) {
      console.error('Alerts could not be set.', error);
      dispatch(sessionChanged({ notificationsAllowed: false }));
    }
    jobs.alerts = Promise.resolve(jobs.alerts).then(refresh).catch(showAsOff);
    return jobs.alerts;
  };

export const cancelAlerts =
  () =>
  async (_dispatch, _getState, { notifier, jobs }) => {
    await jobs.alerts;
    jobs.scheduledAlerts = null;
    await notifier?.cancelAll();
  };
