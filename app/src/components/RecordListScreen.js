import { useState } from 'react';
import Button from './Button';
import EmptyState from './EmptyState';
import FloatingButton from './FloatingButton';
import Row from './Row';
import { groupedList } from './RowGroup';
import { ListScreen } from './Screen';

/** Records that are added and changed in a `Sheet`. `rowOf` gives a record's row, and `kind` names one of them. */
export default function RecordListScreen({ title, kind, addTitle, records, rowOf, empty, Sheet }) {
  const [editing, setEditing] = useState(null);
  const add = () => setEditing({});

  const list = {
    ...groupedList(records, (record) => <Row {...rowOf(record)} onPress={() => setEditing({ stored: record })} />),
    ListEmptyComponent: (
      <EmptyState {...empty}>
        <Button icon="add" title={addTitle} onPress={add} />
      </EmptyState>
    ),
  };

  return (
    <ListScreen
      title={title}
      floating={records.length > 0 && <FloatingButton title={kind} onPress={add} />}
      list={list}
    >
      {editing && <Sheet {...editing} onClose={() => setEditing(null)} />}
    </ListScreen>
  );
}
