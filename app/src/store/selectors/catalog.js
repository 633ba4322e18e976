import { createSelector } from '@reduxjs/toolkit';
import { byName } from '../../domain/collections';
import { spoolName } from '../../domain/costing';
import { countWaitingListings, soldListings } from '../../domain/listings';
import { mostRecentFirst } from '../../domain/saleList';
import { selectCatalog, selectSales } from './basics';

const listed = (table, nameOf) =>
  createSelector([(state) => state.catalog[table]], (items) =>
    items.filter((item) => !item.deleted).sort(byName(nameOf)),
  );

export const selectProducts = listed('products');
export const selectSpoolTypes = listed('spoolTypes', spoolName);
export const selectParts = listed('parts');

export const selectRecentProducts = createSelector([selectProducts, selectSales], mostRecentFirst);
export const selectListings = createSelector([selectSales, selectCatalog], soldListings);
export const selectWaitingListings = createSelector([selectSales], countWaitingListings);
export const selectStockedProducts = createSelector([selectProducts], (products) =>
  products.filter(({ type }) => type === 'stocked'),
);
export const selectProductsWithRecipes = createSelector([selectProducts], (products) =>
  products.filter(({ recipe }) => recipe.length > 0),
);
