import { createSlice } from '@reduxjs/toolkit';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    onboarded: false,
    currency: 'USD',
    /** Null follows the region. */
    numberStyle: null,
    appearance: 'system',
    /** { rate, fixed } to price with in place of the learned fees. */
    ownFees: null,
    alerts: { dailySummary: true, mondayRecap: true, lowStock: true },
    /** The printer that the check's "What if you add" has in mind. */
    newPrinter: { price: null, hoursPerDay: null },
    lastBackupAt: null,
  },
  reducers: {
    settingsChanged: (settings, { payload }) => ({ ...settings, ...payload }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
