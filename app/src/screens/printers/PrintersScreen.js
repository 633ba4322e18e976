import { useSelector } from 'react-redux';
import IconTile from '../../components/IconTile';
import RecordListScreen from '../../components/RecordListScreen';
import { useFormat } from '../../hooks/useFormat';
import PrinterSheet from './PrinterSheet';

const EMPTY = {
  icon: 'hardware-chip',
  title: 'No printers yet',
  text: 'With their hours a day, the printer check can tell you when you need another.',
};

export default function PrintersScreen() {
  const printers = useSelector((state) => state.printers);
  const format = useFormat();
  const rowOf = (printer) => ({
    left: <IconTile icon="hardware-chip" tone={printer.retiredOn ? 'muted' : 'brand'} />,
    title: printer.name,
    detail: printer.retiredOn
      ? `Retired ${format.day(printer.retiredOn)}`
      : `${format.hours(printer.hoursPerDay, 2)} a day since ${format.day(printer.activeFrom)}`,
  });

  return (
    <RecordListScreen
      title="Printers"
      kind="Printer"
      addTitle="Add a printer"
      records={printers}
      rowOf={rowOf}
      empty={EMPTY}
      Sheet={PrinterSheet}
    />
  );
}
