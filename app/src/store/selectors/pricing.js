import { createSelector } from '@reduxjs/toolkit';
import { defaultFees } from '../../domain/feeDefaults';
import { feesToUse, learnFees } from '../../domain/pricing';
import { selectSales, selectToday } from './basics';

const selectDefaultFees = createSelector(
  [(state) => state.settings.currency, (state) => state.session.region.country],
  defaultFees,
);

const selectLearnedFees = createSelector(
  [selectSales, selectToday, (state) => selectDefaultFees(state).fixed],
  learnFees,
);

/** The fees that apply when the seller has set none of their own. */
export const selectAutomaticFees = createSelector([selectLearnedFees, selectDefaultFees], (learned, defaults) =>
  feesToUse({ learned, defaults }),
);

export const selectShopFees = createSelector(
  [(state) => state.settings.ownFees, selectLearnedFees, selectDefaultFees],
  (override, learned, defaults) => feesToUse({ override, learned, defaults }),
);
