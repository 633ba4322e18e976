import { nanoid } from '@reduxjs/toolkit';
import { indexById, withoutRecord, withRecord } from '../../domain/collections';
import { settleVariation } from '../../domain/listings';
import { changeRecords } from '../../domain/monthly';
import { fillSale } from '../../domain/saleLines';
import { isPart, isSpool } from '../../domain/stock';
import { booksChanged } from '../books';

/** Any change to the catalog also fills in the past sales that were waiting for it. */
export const changeCatalog = (changesFor) => (dispatch, getState) => {
  const { catalog: before, sales } = getState();
  const catalog = { ...before, ...changesFor(before) };
  dispatch(booksChanged({ catalog, sales: changeRecords(sales, (sale) => fillSale(sale, catalog)) }));
};

/** Creates or changes one of the catalog's `products`, `spoolTypes` or `parts`, and returns it. */
export const saveItem =
  (table, fields) =>
  (dispatch, getState, { clock }) => {
    const stored = indexById(getState().catalog[table]).get(fields.id);
    const item = { ...stored, ...fields, id: stored?.id ?? nanoid(12), createdAt: stored?.createdAt ?? clock.now() };
    dispatch(changeCatalog((catalog) => ({ [table]: withRecord(catalog[table], item) })));
    return item;
  };

export const tableOf = (item) => (isSpool(item) ? 'spoolTypes' : isPart(item) ? 'parts' : 'products');

/** A deleted item is only hidden, since recipes and past sales still point at it. */
export const setDeleted = (item, deleted) => saveItem(tableOf(item), { id: item.id, deleted });

export const addBarcode = ({ id, barcodes }, code) => saveItem('spoolTypes', { id, barcodes: [...barcodes, code] });

export const removeBarcode = ({ id, barcodes }, code) =>
  saveItem('spoolTypes', { id, barcodes: barcodes.filter((each) => each !== code) });

export const linkListing = (id, productId) =>
  changeCatalog(({ listings }) => ({
    listings: withRecord(listings, { variations: {}, ...indexById(listings).get(id), id, productId }),
  }));

export const unlinkListing = (id) => changeCatalog(({ listings }) => ({ listings: withoutRecord(listings, id) }));

export const settleListingVariation = (listingId, variation, settlement) =>
  changeCatalog(({ listings, colors }) => {
    const { link, color } = settleVariation(indexById(listings).get(listingId), variation, settlement);
    return { listings: withRecord(listings, link), colors: color ? withRecord(colors, color) : colors };
  });
