// The phone's own services, against doubles of the libraries that they call.
import notifee from '@notifee/react-native';
import { BackgroundTaskResult } from 'expo-background-task';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { startBackgroundWork } from '../../app/platform/background';
import { files } from '../../app/platform/files';
import { notifier } from '../../app/platform/notifier';
import { storage } from '../../app/platform/storage';
import { connectShop } from '../../app/src/store/actions/connection';
import { openStore } from '../../app/src/store/openStore';
import { DAY, NOW, order, withBaseFees } from '../fakes/records';
import { openBooks } from '../fakes/services';

jest.mock('@notifee/react-native', () => ({
  ...require('@notifee/react-native/jest-mock'),
  ...require('@notifee/react-native/dist/types/Trigger'),
  __esModule: true,
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(),
  BackgroundTaskResult: { Success: 1, Failed: 2 },
}));

test('the overnight task, with no App mounted, syncs, saves to AsyncStorage and schedules the summary', async () => {
  const { dispatch, services } = await openBooks({ storage, notifier });
  await dispatch(connectShop());
  services.syncClient.delivery = withBaseFees([order({ at: NOW })]);
  services.clock.set(NOW + DAY / 2);

  startBackgroundWork({ ...services });
  expect(await defineTask.mock.calls[0][1]()).toBe(BackgroundTaskResult.Success);
  expect((await openStore({ ...services })).getState().sales['2027-01']).toHaveLength(1);
  expect(notifee.createTriggerNotification.mock.calls[0]).toMatchObject([
    { title: 'Yesterday: 1 sale' },
    { timestamp: Date.parse('2027-01-09T08:00:00-08:00') },
  ]);
});

test('a tap that came before the app mounted still opens its subject', async () => {
  startBackgroundWork({});
  await notifee.onBackgroundEvent.mock.calls[0][0]({
    type: 1,
    detail: { notification: { data: { link: 'inventory' } } },
  });
  const open = jest.fn();
  notifier.onOpen(open);
  expect(open.mock.calls).toEqual([['inventory']]);
});

test('a product’s name stays text in a notification', async () => {
  await notifier.show({ id: 'low', kind: 'lowStock', title: '<b>Tom & Jerry</b>', body: '', link: 'inventory' });
  expect(notifee.displayNotification.mock.calls[0][0].title).toBe(
    Platform.select({ ios: '<b>Tom & Jerry</b>', android: '&lt;b&gt;Tom &amp; Jerry&lt;/b&gt;' }),
  );
});

test('the note is shared under its name, and its temporary file is removed', async () => {
  const printed = new File(Paths.cache, 'printed.pdf');
  printed.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: printed.uri });
  let sharedText;
  shareAsync.mockImplementation(async (uri) => (sharedText = await new File(uri).text()));

  await files.sharePdf({ name: 'note.pdf', html: '<p>', paper: { width: 595, height: 842 } });
  jest.runOnlyPendingTimers();
  const [[uri, type]] = shareAsync.mock.calls;
  expect([uri.endsWith('/note.pdf'), type.mimeType, sharedText]).toEqual([true, 'application/pdf', '%PDF']);
  expect([new File(uri).exists, printed.exists]).toEqual([false, false]);
});
