import { useSelector } from 'react-redux';
import IconTile from '../../components/IconTile';
import RecordListScreen from '../../components/RecordListScreen';
import { useFormat } from '../../hooks/useFormat';
import { selectExpenses } from '../../store/selectors/finances';
import ExpenseSheet, { whenSpent } from './ExpenseSheet';

const EMPTY = {
  icon: 'card',
  tone: 'warn',
  title: 'No expenses yet',
  text: 'Booth fees, card fees and model licenses come off the month’s net profit.',
};

export default function ExpenseListScreen() {
  const expenses = useSelector(selectExpenses);
  const format = useFormat();
  const rowOf = (expense) => ({
    left: <IconTile icon={expense.monthly ? 'repeat' : 'card'} tone={expense.monthly ? 'info' : 'warn'} />,
    title: expense.name,
    detail: whenSpent(expense, format),
    value: format.money(expense.amount),
  });

  return (
    <RecordListScreen
      title="Expenses"
      kind="Expense"
      addTitle="Add an expense"
      records={expenses}
      rowOf={rowOf}
      empty={EMPTY}
      Sheet={ExpenseSheet}
    />
  );
}
