import { useController } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { useFormat } from '../../hooks/useFormat';
import { selectToday } from '../../store/selectors/basics';
import DateInput from './DateInput';
import Field from './Field';

const EARLIEST = '2000-01-01';

/** A day that has already come. `required` is the message for leaving it empty. */
export default function DateField({ name, label, hint, earliest = EARLIEST, required = 'Choose a date' }) {
  const today = useSelector(selectToday);
  const format = useFormat();
  const validate = (day) => {
    if (!day) return required;
    if (day > today || day.length > today.length) return 'This can’t be in the future';
    return day >= earliest || `This can’t be before ${format.longDay(earliest)}`;
  };
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ name, rules: { validate } });
  return (
    <Field label={label} hint={hint} error={error}>
      <DateInput label={label} day={value} latest={today} onChange={onChange} hasError={Boolean(error)} />
    </Field>
  );
}
