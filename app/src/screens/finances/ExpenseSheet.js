import { useForm, useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import DeleteRecordButton from '../../components/DeleteRecordButton';
import ChipsField from '../../components/form/ChipsField';
import DateField from '../../components/form/DateField';
import NumberField from '../../components/form/NumberField';
import { SwitchField } from '../../components/form/SwitchRow';
import TextField from '../../components/form/TextField';
import FormSheet from '../../components/overlay/FormSheet';
import { monthOf } from '../../domain/dates';
import { saveRecords } from '../../store/actions/records';
import { selectToday } from '../../store/selectors/basics';

const REPEATS = [
  { value: false, label: 'Once' },
  { value: true, label: 'Every month' },
];

export function whenSpent({ day, monthly, endedOn }, format) {
  const month = (key) => format.month(monthOf(key), 'MMM YYYY');
  if (!monthly) return format.day(day);
  return endedOn ? `Monthly, ${month(day)} to ${month(endedOn)}` : `Monthly since ${month(day)}`;
}

export default function ExpenseSheet({ stored, onClose }) {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const form = useForm({
    defaultValues: {
      name: '',
      amount: null,
      day: today,
      monthly: false,
      ...stored,
      hasEnded: Boolean(stored?.endedOn),
      endedOn: stored?.endedOn ?? today,
    },
  });
  const [monthly, hasEnded, day] = useWatch({ control: form.control, name: ['monthly', 'hasEnded', 'day'] });

  const save = ({ hasEnded: isOver, ...expense }) =>
    dispatch(
      saveRecords('expenses', [
        { ...expense, name: expense.name.trim(), endedOn: expense.monthly && isOver ? expense.endedOn : null },
      ]),
    );

  return (
    <FormSheet
      form={form}
      title={stored ? 'Edit expense' : 'New expense'}
      submitTitle="Save expense"
      onSubmit={save}
      onClose={onClose}
      extra={stored && <DeleteRecordButton table="expenses" record={stored} onDeleted={onClose} />}
    >
      <TextField name="name" label="What for" required="Say what it was for" />
      <NumberField
        name="amount"
        kind="money"
        label="Amount"
        hint={stored?.monthly && 'This applies to all its months. For a new price, end this one and add another.'}
        required
        aboveZero
      />
      <ChipsField name="monthly" label="How often" options={REPEATS} />
      <DateField name="day" label={monthly ? 'First paid' : 'Date'} />
      {monthly && <SwitchField name="hasEnded" label="It has ended" />}
      {monthly && hasEnded && <DateField name="endedOn" label="Last paid" earliest={day ?? undefined} />}
    </FormSheet>
  );
}
