import { createSlice } from '@reduxjs/toolkit';

export const shopSlice = createSlice({
  name: 'shop',
  initialState: {
    /** disconnected, connected or expired. A disconnected shop keeps its id while its orders are in the books. */
    state: 'disconnected',
    id: null,
    name: null,
    /** The key of the tokens in secure storage. */
    tokenRef: 'shop-tokens',
    /** What it pays out in, once a ledger entry has shown it. */
    currency: null,
    /** Where its history begins. */
    from: null,
    /** The relay's time at the start of the last finished sync. */
    since: null,
    /** Where an unfinished sync resumes. */
    cursor: null,
    lastSyncAt: null,
  },
  reducers: {
    shopChanged: (shop, { payload }) => ({ ...shop, ...payload }),
  },
});

export const { shopChanged } = shopSlice.actions;
