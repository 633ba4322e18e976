import Columns from '../../components/Columns';
import NumberField from '../../components/form/NumberField';
import TextField from '../../components/form/TextField';
import FormSheet from '../../components/overlay/FormSheet';
import { DEFAULT_LOW_STOCK_WEEKS } from '../../domain/stock';
import { useSupplyForm } from './useSupplyForm';

const BLANK = {
  name: '',
  packSize: null,
  packPrice: null,
  lowStockWeeks: DEFAULT_LOW_STOCK_WEEKS,
  startingCount: null,
};

export default function PartSheet({ stored, onSaved, onClose }) {
  const { form, save } = useSupplyForm('parts', { stored, blank: BLANK, onSaved });
  return (
    <FormSheet
      form={form}
      title={stored ? 'Edit part' : 'New part'}
      submitTitle="Save part"
      onSubmit={(values) => save({ ...values, name: values.name.trim() })}
      onClose={onClose}
    >
      <TextField name="name" label="Part name" required="Give it a name" />
      <Columns>
        <NumberField name="packSize" kind="count" label="Pieces in a pack" required aboveZero />
        <NumberField name="packPrice" kind="money" label="Price per pack" required />
      </Columns>
      {!stored && <NumberField name="startingCount" kind="count" label="Pieces on hand" />}
    </FormSheet>
  );
}
