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
import { selectExpenses } from '../../store/selectors/finances';
import ExpenseSheet, { whenSpent } from './ExpenseSheet';

export default function ExpenseListScreen() {
  const expenses = useSelector(selectExpenses);
  const format = useFormat();
  const [editing, setEditing] = useState(null);
  const add = () => setEditing({});

  const list = {
    ...groupedList(expenses, (expense) => (
      <Row
        left={<IconTile icon={expense.monthly ? 'repeat' : 'card'} tone={expense.monthly ? 'info' : 'warn'} />}
        title={expense.name}
        detail={whenSpent(expense, format)}
        value={format.money(expense.amount)}
        onPress={() => setEditing({ stored: expense })}
      />
    )),
    ListEmptyComponent: (
      <EmptyState
        icon="card"
        tone="warn"
        title="No expenses yet"
        text="Booth fees, card fees and model licenses come off the month’s net profit."
      >
        <Button icon="add" title="Add an expense" onPress={add} />
      </EmptyState>
    ),
  };

  return (
    <ListScreen
      title="Expenses"
      floating={expenses.length > 0 && <FloatingButton title="Expense" onPress={add} />}
      list={list}
    >
      {editing && <ExpenseSheet {...editing} onClose={() => setEditing(null)} />}
    </ListScreen>
  );
}
