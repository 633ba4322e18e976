// For the short lists that nothing else points at: `printers` and `expenses`.
import { nanoid } from '@reduxjs/toolkit';
import { withoutRecord, withRecord } from '../../domain/collections';
import { booksChanged } from '../books';

export const saveRecords = (table, records) => (dispatch, getState) => {
  const identified = records.map((record) => ({ ...record, id: record.id ?? nanoid(12) }));
  dispatch(booksChanged({ [table]: identified.reduce(withRecord, getState()[table]) }));
};

export const deleteRecord = (table, id) => (dispatch, getState) =>
  dispatch(booksChanged({ [table]: withoutRecord(getState()[table], id) }));
