import { createSlice } from '@reduxjs/toolkit';

const INBOX_LENGTH = 20;

/** What this device has already asked and told the seller. */
export const alertsSlice = createSlice({
  name: 'alerts',
  initialState: {
    hasAsked: false,
    /** Items that were reported low, and have not recovered since. */
    lowItemIds: [],
    /** Where there are no system notifications, alerts are kept here, newest first. */
    inbox: [],
    inboxCheckedAt: null,
  },
  reducers: {
    permissionAsked(alerts) {
      alerts.hasAsked = true;
    },
    lowItemsReported(alerts, { payload }) {
      alerts.lowItemIds = payload;
    },
    inboxFilled(alerts, { payload: { arrived, at } }) {
      const older = alerts.inbox.filter(({ id }) => !arrived.some((alert) => alert.id === id));
      alerts.inbox = [...arrived.map((alert) => ({ at, ...alert, isNew: true })), ...older].slice(0, INBOX_LENGTH);
      alerts.inboxCheckedAt = at;
    },
    inboxRead(alerts) {
      for (const alert of alerts.inbox) alert.isNew = false;
    },
  },
});

export const { permissionAsked, lowItemsReported, inboxFilled, inboxRead } = alertsSlice.actions;
