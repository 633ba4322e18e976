import { useState } from 'react';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Hero from '../../components/Hero';
import Missing from '../../components/Missing';
import Row from '../../components/Row';
import { groupedList } from '../../components/RowGroup';
import { ListScreen } from '../../components/Screen';
import { firstDayOf, isDay } from '../../domain/dates';
import { entryName } from '../../domain/entryKinds';
import { MEMO_LINES, REPORT_LINES } from '../../domain/profitAndLoss';
import { saleTitle } from '../../domain/saleList';
import { useFormat } from '../../hooks/useFormat';
import { selectCatalog } from '../../store/selectors/basics';
import { selectItemsBehind } from '../../store/selectors/finances';
import ExpenseSheet, { whenSpent } from './ExpenseSheet';

function ReportLine({ navigation, month, line }) {
  const { items, total } = useSelector((state) => selectItemsBehind(state, month, line));
  const catalog = useSelector(selectCatalog);
  const format = useFormat();
  const [editing, setEditing] = useState(null);

  function rowOf({ sale, entry, movement, expense }) {
    if (sale) {
      const detail = [
        line.key === 'advertising' && 'Offsite Ads',
        format.day(sale.day),
        sale.source === 'shop' ? `#${sale.id}` : 'Manual',
      ];
      return {
        title: saleTitle(sale, catalog),
        detail: detail.filter(Boolean).join(' · '),
        onPress: () => navigation.push('Receipt', { saleId: sale.id }),
      };
    }
    if (entry)
      return {
        title: entryName(entry),
        detail: `${format.day(entry.day)} · ${line.key === 'shopCharges' ? entry.type : 'entry'} ${entry.id}`,
        note: entry.currency && `${format.money(entry.amount, entry.currency)} left out`,
      };
    if (movement) return { title: `${movement.qty} × ${movement.name}`, detail: format.day(movement.day) };
    if (expense)
      return {
        title: expense.name,
        detail: whenSpent(expense, format),
        onPress: () => setEditing({ stored: expense }),
      };
    return { title: 'Covered by buyers', detail: 'Shipping paid on orders with no known label' };
  }

  const list = {
    ...groupedList(items, (item) => <Row {...rowOf(item)} value={format.money(item.amount)} />),
    tabIndex: 0,
    ListEmptyComponent: <EmptyState icon="file-tray" tone="muted" title="Nothing in this month" />,
  };
  return (
    <ListScreen title={line.name} list={list}>
      <Hero
        title={format.month(month)}
        figure={format.money(total)}
        detail={format.count(items.length, 'entry', 'entries')}
      />
      {line.key === 'expenses' && (
        <Button variant="tinted" icon="add" title="Add an expense" onPress={() => setEditing({})} />
      )}
      {editing && <ExpenseSheet {...editing} onClose={() => setEditing(null)} />}
    </ListScreen>
  );
}

export default function ReportLineScreen({ navigation, route: { params } }) {
  const line = [...REPORT_LINES, ...MEMO_LINES].find(({ key }) => key === params.line);
  if (!line || !isDay(firstDayOf(params.month))) return <Missing title="Finances" what="line" />;
  return <ReportLine navigation={navigation} month={params.month} line={line} />;
}
