import { nanoid } from '@reduxjs/toolkit';
import { manualSaleFrom } from '../../domain/manualSale';
import { allRecords, changeRecords, fileRecords, findRecord } from '../../domain/monthly';
import { retrace } from '../../domain/orders';
import { correctSale } from '../../domain/saleLines';
import { booksChanged } from '../books';

const fileSales = (changes) => (dispatch, getState) =>
  dispatch(booksChanged({ sales: fileRecords(getState().sales, changes) }));

export const saveManualSale =
  (typed) =>
  (dispatch, getState, { clock }) => {
    const { sales, catalog } = getState();
    const stored = typed.id && findRecord(sales, typed.id);
    const sale = manualSaleFrom({ ...typed, id: typed.id ?? nanoid(12) }, { stored, catalog, now: clock.now() });
    dispatch(fileSales({ saved: [sale], removed: stored ? [stored] : [] }));
    return sale;
  };

export const deleteSale = (sale) => fileSales({ removed: [sale] });
export const putSaleBack = (sale) => fileSales({ saved: [sale] });

export const setGoodsReturned = (id, goodsReturned) => (dispatch, getState) =>
  dispatch(fileSales({ saved: [{ ...findRecord(getState().sales, id), goodsReturned }] }));

/** `label` is { id } for one of the ledger's, { amount } for one bought elsewhere, or null to withdraw the choice. */
export const chooseLabel = (id, label) => (dispatch, getState) => {
  const { sales, ledger } = getState();
  const { label: _replaced, ...sale } = findRecord(sales, id);
  dispatch(
    booksChanged(retrace({ sales: fileRecords(sales, { saved: [label ? { ...sale, label } : sale] }), ledger })),
  );
};

/** How many sales `correctPastSales` would change. */
export const countCorrections = (isChosen) => (_dispatch, getState) => {
  const { sales, catalog } = getState();
  return allRecords(sales).filter((sale) => correctSale(sale, catalog, isChosen) !== sale).length;
};

export const correctPastSales = (isChosen) => (dispatch, getState) => {
  const { sales, catalog } = getState();
  dispatch(booksChanged({ sales: changeRecords(sales, (sale) => correctSale(sale, catalog, isChosen)) }));
};
