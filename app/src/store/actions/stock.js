import { nanoid } from '@reduxjs/toolkit';
import { dayOf } from '../../domain/dates';
import { fileRecords } from '../../domain/monthly';
import { batchMovement, failedMovement, resizeOf, stepOf } from '../../domain/stock';
import { booksChanged } from '../books';
import { selectStock } from '../selectors/stock';
import { saveItem } from './catalog';

/** Each of these returns its movement, which `undoMovement` takes back. */
const logMovement =
  (fields) =>
  (dispatch, getState, { clock }) => {
    const at = clock.now();
    const movement = { id: nanoid(12), at, day: dayOf(at), ...fields };
    dispatch(booksChanged({ movements: fileRecords(getState().movements, { saved: [movement] }) }));
    return movement;
  };

export const addStock = (itemId, amount) => logMovement({ kind: 'added', changes: [{ itemId, amount }] });
export const recount = (itemId, amount) => logMovement({ kind: 'recounted', changes: [{ itemId, amount }] });
export const logBatch = (product, qty) => logMovement(batchMovement(product, qty));
export const logFailedPrint = (failure) => (dispatch, getState) =>
  dispatch(logMovement(failedMovement(failure, getState().catalog)));

export const stepStock = (itemId, direction) => (dispatch, getState) => {
  const { item, level } = selectStock(getState()).get(itemId);
  return dispatch(addStock(itemId, stepOf(item, level, direction)));
};

export const undoMovement = (movement) => (dispatch, getState) =>
  dispatch(booksChanged({ movements: fileRecords(getState().movements, { removed: [movement] }) }));

/** Saves a spool type, part or product. `startingCount` is in spools or pieces. */
export const saveStockedItem =
  (table, { startingCount, ...fields }) =>
  (dispatch, getState) => {
    const before = selectStock(getState()).get(fields.id);
    const item = dispatch(saveItem(table, fields));
    const resized = before?.item.netGrams ? resizeOf(before.level, before.item.netGrams, item.netGrams) : 0;
    const amount = resized + (startingCount ?? 0) * (item.netGrams ?? 1);
    if (amount !== 0) dispatch(addStock(item.id, amount));
    return item;
  };
