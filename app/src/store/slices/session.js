import { createSlice } from '@reduxjs/toolkit';

/** What is true only while the app runs. It is never saved. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    today: null,
    region: null,
    saveFailed: false,
    notificationsAllowed: true,
    isConnecting: false,
    /** { done, total } in orders, while a sync runs. */
    syncProgress: null,
    /** { reason, … } for the last sync or sign-in that did not finish. */
    shopProblem: null,
    /** A confirmed scan, on its way back to the screen that asked for it. */
    scan: null,
  },
  reducers: {
    sessionChanged(session, { payload }) {
      Object.assign(session, payload);
    },
  },
});

export const { sessionChanged } = sessionSlice.actions;
