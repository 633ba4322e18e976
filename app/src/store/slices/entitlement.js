import { createSlice } from '@reduxjs/toolkit';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: { pro: 'none', unlimitedScans: false, scansUsed: 0 },
  reducers: {
    purchasesKnown(entitlement, { payload: { pro, unlimitedScans } }) {
      Object.assign(entitlement, { pro, unlimitedScans });
    },
    freeScanUsed(entitlement) {
      entitlement.scansUsed += 1;
    },
  },
});

export const { purchasesKnown, freeScanUsed } = entitlementSlice.actions;
