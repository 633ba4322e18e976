import { momentOn } from '../../app/src/domain/dates';
import { countRecords } from '../../app/src/domain/monthly';
import { refreshAlerts } from '../../app/src/store/actions/alerts';
import { connectShop } from '../../app/src/store/actions/connection';
import { deleteAllData } from '../../app/src/store/actions/data';
import { appLaunched, runOvernightCheck } from '../../app/src/store/actions/lifecycle';
import { recount } from '../../app/src/store/actions/stock';
import { openStore } from '../../app/src/store/openStore';
import { settingsChanged } from '../../app/src/store/slices/settings';
import { catalogOf, manualSales, NOW, order, withBaseFees } from '../fakes/records';
import { openBooks } from '../fakes/services';

async function seller({ sales = {}, ...options } = {}) {
  const app = await openBooks({ books: { catalog: catalogOf(), sales }, ...options });
  app.dispatch(recount('teal', 5000));
  return {
    ...app,
    ...app.services,
    next: (kind) => app.services.notifier.scheduled.find((alert) => alert.kind === kind),
  };
}

test('the 8 AM summary invites the seller in until the overnight check has run, then has the figures', async () => {
  const { dispatch, services, clock, syncClient, next } = await seller();
  await dispatch(connectShop());
  await dispatch(refreshAlerts());
  expect(next('dailySummary')).toMatchObject({ at: momentOn('2027-01-09', 8), title: 'How did yesterday go?' });

  syncClient.delivery = withBaseFees([
    order({ at: momentOn('2027-01-08', 23) }),
    order({ id: 'after midnight', at: momentOn('2027-01-09', 1) }),
  ]);
  clock.set(momentOn('2027-01-09', 3));
  expect(await runOvernightCheck(services)).toBe(true);
  expect(next('dailySummary')).toMatchObject({
    title: 'Yesterday: 1 sale',
    body: 'You kept $10.67 of $20.00.',
    link: 'sales?from=2027-01-08&to=2027-01-08',
  });
  expect(countRecords((await openStore({ ...services })).getState().sales)).toBe(2);
});

test('a day of only locked orders gives no amounts', async () => {
  const orders = Array.from({ length: 11 }, (_, index) => order({ id: `o${index}`, ...(index === 10 && { at: NOW }) }));
  const { dispatch, services, clock, next } = await seller({ delivery: withBaseFees(orders) });
  await dispatch(connectShop());
  clock.set(momentOn('2027-01-09', 3));
  await runOvernightCheck(services);
  expect(next('dailySummary')).toMatchObject({
    title: 'Yesterday: 1 sale',
    body: 'That is past this month’s free orders. Pro shows what you kept.',
  });
});

test('an overnight check that fails never reports 0 orders', async () => {
  const { dispatch, services, clock, syncClient, next } = await seller();
  await dispatch(connectShop());
  syncClient.failure = 'timeout';
  clock.set(momentOn('2027-01-09', 3));
  expect(await runOvernightCheck(services)).toBe(false);
  expect(next('dailySummary').title).toBe('How did yesterday go?');
});

test('the recap covers Monday to Sunday, and each summary has its switch', async () => {
  const { dispatch, notifier, next } = await seller({
    sales: manualSales(['2027-01-03', '2027-01-04', '2027-01-08'].map((day) => ({ day }))),
  });
  await dispatch(refreshAlerts());
  expect(next('mondayRecap')).toMatchObject({
    at: momentOn('2027-01-11', 8),
    title: 'Last week: 2 sales',
    body: 'You kept $27.00 of $40.00.',
  });
  dispatch(settingsChanged({ alerts: { dailySummary: true, mondayRecap: false, lowStock: true } }));
  await dispatch(refreshAlerts());
  expect(notifier.scheduled.map(({ kind }) => kind)).toEqual(['dailySummary']);
});

test('low stock alerts once for each fall', async () => {
  const { dispatch, notifier } = await seller();
  for (const grams of [200, 100, 900, 50]) {
    dispatch(recount('teal', grams));
    await Promise.all([dispatch(refreshAlerts()), dispatch(refreshAlerts())]);
  }
  expect(notifier.shown.map(({ body }) => body)).toEqual([
    '200 g left on the last spool',
    '50 g left on the last spool',
  ]);
});

test('permission is asked for once, when an alert first matters, and never at launch', async () => {
  const { dispatch, notifier } = await seller();
  Object.assign(notifier, { allowed: false, answer: false });
  await dispatch(refreshAlerts({ ask: 'if_needed' }));
  dispatch(recount('teal', 100));
  await dispatch(appLaunched());
  expect(notifier.ask).not.toHaveBeenCalled();
  await dispatch(refreshAlerts({ ask: 'if_needed' }));
  await dispatch(refreshAlerts({ ask: 'if_needed' }));
  expect([notifier.ask.mock.calls.length, notifier.shown]).toEqual([1, []]);
});

test('in a browser, a summary that has come due appears in the app, once', async () => {
  const { dispatch, getState, clock } = await seller({ notifier: null, sales: manualSales([{ day: '2027-01-08' }]) });
  for (const moment of [NOW, momentOn('2027-01-09', 7), momentOn('2027-01-09', 9), momentOn('2027-01-09', 10)]) {
    clock.set(moment + 1000);
    await dispatch(appLaunched());
  }
  expect(getState().alerts.inbox).toMatchObject([{ title: 'Yesterday: 1 sale', isNew: true }]);
});

test('Delete all data removes the scheduled alerts', async () => {
  const { dispatch, notifier } = await seller();
  await dispatch(connectShop());
  await dispatch(refreshAlerts());
  expect(notifier.scheduled).not.toEqual([]);
  await dispatch(deleteAllData());
  expect(notifier.scheduled).toEqual([]);
});
