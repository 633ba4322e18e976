import { useForm, useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import Columns from '../../components/Columns';
import DeleteRecordButton from '../../components/DeleteRecordButton';
import DateField from '../../components/form/DateField';
import NumberField from '../../components/form/NumberField';
import { SwitchField } from '../../components/form/SwitchRow';
import TextField from '../../components/form/TextField';
import FormSheet from '../../components/overlay/FormSheet';
import Chips from '../../components/Chips';
import { printersAlike } from '../../domain/capacity';
import { addDays } from '../../domain/dates';
import { saveRecords } from '../../store/actions/records';
import { selectToday } from '../../store/selectors/basics';

const MOST_AT_ONCE = 200;
const SHORTCUTS = { 'A year ago': -365, 'A month ago': -30, Today: 0 };
const BLANK = { name: '', hoursPerDay: null, activeFrom: null, count: 1 };

export default function PrinterSheet({ stored, onClose }) {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const printers = useSelector((state) => state.printers);
  const form = useForm({
    defaultValues: stored
      ? { ...stored, isRetired: Boolean(stored.retiredOn), retiredOn: stored.retiredOn ?? today }
      : BLANK,
  });
  const [activeFrom, isRetired] = useWatch({ control: form.control, name: ['activeFrom', 'isRetired'] });

  function save({ isRetired: hasStopped, ...values }) {
    const printer = { ...values, name: values.name.trim(), retiredOn: hasStopped ? values.retiredOn : null };
    dispatch(saveRecords('printers', stored ? [printer] : printersAlike(printer, printers)));
  }

  const shortcuts = Object.entries(SHORTCUTS).map(([label, days]) => ({ label, value: addDays(today, days) }));
  return (
    <FormSheet
      form={form}
      title={stored ? 'Edit printer' : 'Add a printer'}
      submitTitle="Save printer"
      onSubmit={save}
      onClose={onClose}
      extra={stored && <DeleteRecordButton table="printers" record={stored} onDeleted={onClose} />}
    >
      <TextField name="name" label="Name" required="Give it a name" />
      <Columns>
        <NumberField name="hoursPerDay" kind="hoursADay" label="Hours a day" required aboveZero />
        {!stored && (
          <NumberField name="count" kind="count" label="How many alike" required aboveZero max={MOST_AT_ONCE} />
        )}
      </Columns>
      <DateField name="activeFrom" label="Since when?" required="Choose when it started printing" />
      {!stored && (
        <Chips
          fill
          label="Roughly since"
          options={shortcuts}
          value={activeFrom}
          onChange={(day) => form.setValue('activeFrom', day, { shouldValidate: true, shouldDirty: true })}
        />
      )}
      {stored && <SwitchField name="isRetired" label="Retired" detail="Its past hours still count" />}
      {isRetired && <DateField name="retiredOn" label="Retired on" earliest={activeFrom ?? undefined} />}
    </FormSheet>
  );
}
