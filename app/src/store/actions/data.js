// Backup, restore, export and Delete all data.
import { booksIn, writeBackup } from '../../domain/backup';
import { allows } from '../../domain/plan';
import { profitAndLossCsv, salesCsv } from '../../domain/spreadsheets';
import { booksChanged, newInstall } from '../books';
import { selectFormat } from '../selectors/basics';
import { selectAllReports, selectThisMonthReport } from '../selectors/finances';
import { settingsChanged } from '../slices/settings';
import { shopSlice } from '../slices/shop';
import { cancelAlerts } from './alerts';
import { disconnectShop, dismissShopProblem } from './connection';
import { openLockedOrders } from './purchases';
import { stopSync, syncShop } from './sync';

/** A share sheet does not tell whether it was cancelled, so `confirmSaved` asks before the backup's date is kept. */
export const shareBackup =
  (confirmSaved) =>
  async (dispatch, getState, { files, clock }) => {
    const [state, at] = [getState(), clock.now()];
    const isSaved = await files.share({
      name: `Layertally backup ${state.session.today}.json`,
      text: writeBackup(state, at),
    });
    if (isSaved || (await confirmSaved())) dispatch(settingsChanged({ lastBackupAt: at }));
  };

const shareCsv =
  (subject, write) =>
  async (_dispatch, getState, { files }) => {
    const state = getState();
    await files.share({
      name: `Layertally ${subject} ${state.session.today}.csv`,
      text: write(state, selectFormat(state)),
    });
  };

export const shareSalesCsv = () => shareCsv('sales', salesCsv);

export const shareProfitAndLossCsv = () =>
  shareCsv('profit and loss', (state, format) => {
    const itemized = allows(state.entitlement, 'profitAndLoss');
    return profitAndLossCsv(itemized ? selectAllReports(state) : [selectThisMonthReport(state)], format, { itemized });
  });

/** A backup's books as this device would hold them. It has no tokens, so its shop starts disconnected. */
export const booksFromBackup = ({ books, createdAt }) => ({
  ...books,
  settings: { ...books.settings, onboarded: true, lastBackupAt: createdAt },
  shop: { ...books.shop, state: 'disconnected', tokenRef: shopSlice.getInitialState().tokenRef },
});

const replaceBooks =
  (books, { canUndo }) =>
  async (dispatch, getState, { clock, flush }) => {
    const isSameShop = books.shop.id === getState().shop.id;
    await dispatch(isSameShop ? stopSync() : disconnectShop());
    const state = getState();
    // A shop that was connected has lost its tokens if another was restored in between.
    const connection = isSameShop || books.shop.state === 'disconnected' ? state.shop.state : 'expired';
    const beforeRestore = canUndo
      ? { at: clock.now(), books: { ...booksIn(state), beforeRestore: state.beforeRestore } }
      : (books.beforeRestore ?? null);
    dispatch(booksChanged({ ...books, shop: { ...books.shop, state: connection }, beforeRestore }));
    dispatch(dismissShopProblem());
    dispatch(openLockedOrders());
    await flush();
    dispatch(syncShop());
  };

export const restoreBackup = (backup) => (dispatch, getState) =>
  dispatch(replaceBooks(booksFromBackup(backup), { canUndo: getState().settings.onboarded }));

export const undoRestore = () => (dispatch, getState) =>
  dispatch(replaceBooks(getState().beforeRestore.books, { canUndo: false }));

export const keepRestore = () => booksChanged({ beforeRestore: null });

/** Purchases and the scan count are not the seller's records, and stay. */
export const deleteAllData =
  () =>
  async (dispatch, getState, { flush }) => {
    await dispatch(disconnectShop());
    const { session, entitlement } = getState();
    dispatch(booksChanged({ ...newInstall(session), entitlement }));
    await dispatch(cancelAlerts());
    await flush();
  };
