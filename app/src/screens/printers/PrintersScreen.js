import { useState } from 'react';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import FloatingButton from '../../components/FloatingButton';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import { groupedList } from '../../components/RowGroup';
import { ListScreen } from '../../components/Screen';
import { useFormat } from '../../hooks/useFormat';
import PrinterSheet from './PrinterSheet';

export default function PrintersScreen() {
  const printers = useSelector((state) => state.printers);
  const format = useFormat();
  const [editing, setEditing] = useState(null);
  const add = () => setEditing({});

  const list = {
    ...groupedList(printers, (printer) => (
      <Row
        left={<IconTile icon="hardware-chip" tone={printer.retiredOn ? 'muted' : 'brand'} />}
        title={printer.name}
        detail={
          printer.retiredOn
            ? `Retired ${format.day(printer.retiredOn)}`
            : `${format.hours(printer.hoursPerDay, 2)} a day since ${format.day(printer.activeFrom)}`
        }
        onPress={() => setEditing({ stored: printer })}
      />
    )),
    ListEmptyComponent: (
      <EmptyState
        icon="hardware-chip"
        title="No printers yet"
        text="With their hours a day, the printer check can tell you when you need another."
      >
        <Button icon="add" title="Add a printer" onPress={add} />
      </EmptyState>
    ),
  };

  return (
    <ListScreen
      title="Printers"
      floating={printers.length > 0 && <FloatingButton title="Printer" onPress={add} />}
      list={list}
    >
      {editing && <PrinterSheet {...editing} onClose={() => setEditing(null)} />}
    </ListScreen>
  );
}
