import { useDispatch } from 'react-redux';
import { deleteRecord, saveRecords } from '../store/actions/records';
import Button from './Button';
import { undoWith, useNotify } from './overlay/NoticeHost';

/** Deletes a printer or an expense, with Undo. */
export default function DeleteRecordButton({ table, record, onDeleted }) {
  const dispatch = useDispatch();
  const notify = useNotify();

  function remove() {
    onDeleted();
    dispatch(deleteRecord(table, record.id));
    notify(
      `${record.name} deleted`,
      undoWith(() => dispatch(saveRecords(table, [record]))),
    );
  }
  return <Button variant="danger" icon="trash-outline" title="Delete" onPress={remove} />;
}
