// The only module that knows Notifee.
import notifee, { AlarmType, AndroidStyle, AuthorizationStatus, EventType, TriggerType } from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import { PALETTES } from '../src/constants/theme';

const CHANNELS = { dailySummary: 'Daily summary', mondayRecap: 'Monday recap', lowStock: 'Low stock' };

let onLink = null;
let unopenedLink = null;
let hasListened = false;

function open(notification) {
  const link = notification?.data?.link;
  if (link && onLink) onLink(link);
  else if (link) unopenedLink = link;
}

const handleEvent = async ({ type, detail }) => {
  if (type === EventType.PRESS) open(detail.notification);
};

/** Notifee wants its handlers before the app mounts, since a tap can be what starts it. */
export function listenForTaps() {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
}

async function notificationFor({ id, kind, title, body, link }) {
  const channelId = await notifee.createChannel({ id: kind, name: CHANNELS[kind] });
  // Android reads a notification as HTML, and a seller's product name must stay text.
  const plain = (text) => (Platform.OS === 'android' ? escapeHtml(text).replace(/\n/g, '<br>') : text);
  return {
    id,
    title: plain(title),
    body: plain(body),
    data: { link },
    android: {
      channelId,
      smallIcon: 'notification_icon',
      color: PALETTES.light.brand,
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: plain(body) },
    },
  };
}

const isGranted = ({ authorizationStatus }) => authorizationStatus >= AuthorizationStatus.AUTHORIZED;

export const notifier = {
  isAllowed: async () => isGranted(await notifee.getNotificationSettings()),
  ask: async () => isGranted(await notifee.requestPermission()),
  show: async (alert) => notifee.displayNotification(await notificationFor(alert)),
  cancelAll: () => notifee.cancelAllNotifications(),

  /** Replaces all that was scheduled. */
  async schedule(alerts) {
    await notifee.cancelTriggerNotifications();
    for (const alert of alerts) {
      // This kind of alarm wakes a dozing phone, yet needs no permission for exact alarms.
      const trigger = {
        type: TriggerType.TIMESTAMP,
        timestamp: alert.at,
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      };
      await notifee.createTriggerNotification(await notificationFor(alert), trigger);
    }
  },

  onOpen(listener) {
    onLink = listener;
    if (unopenedLink) listener(unopenedLink);
    else if (Platform.OS === 'android' && !hasListened)
      notifee.getInitialNotification().then((initial) => open(initial?.notification));
    [unopenedLink, hasListened] = [null, true];
    return () => {
      onLink = null;
    };
  },
};
