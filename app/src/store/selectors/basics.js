import { createSelector } from '@reduxjs/toolkit';
import { monthOf } from '../../domain/dates';
import { createFormat, numberStyleFor } from '../../domain/format';

export const selectToday = (state) => state.session.today;
export const selectThisMonth = (state) => monthOf(state.session.today);
export const selectSales = (state) => state.sales;
export const selectCatalog = (state) => state.catalog;
export const selectSettings = (state) => state.settings;
export const selectShop = (state) => state.shop;
export const selectEntitlement = (state) => state.entitlement;

export const selectFormat = createSelector(
  [
    (state) => state.settings.numberStyle,
    (state) => state.settings.currency,
    (state) => state.session.region,
    selectToday,
  ],
  (numberStyle, currency, region, today) =>
    createFormat({
      numberStyle: numberStyle ?? numberStyleFor(region),
      currency,
      today,
      uses24HourClock: region.uses24HourClock,
    }),
);

/** Whether the seller has typed any money, which a change of currency would relabel. */
export const selectHasAmounts = ({ catalog, expenses, settings }) =>
  [catalog.products, catalog.spoolTypes, catalog.parts, expenses].some((records) => records.length > 0) ||
  Boolean(catalog.machineRate || settings.ownFees || settings.newPrinter.price);
