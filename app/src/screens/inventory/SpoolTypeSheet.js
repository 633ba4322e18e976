import Columns from '../../components/Columns';
import NumberField from '../../components/form/NumberField';
import StepperField from '../../components/form/StepperField';
import TextField from '../../components/form/TextField';
import FormSheet from '../../components/overlay/FormSheet';
import { BLANK_SPOOL_TYPE, spoolTypeFrom } from './spoolTypeValues';
import SwatchField from './SwatchField';
import { useSupplyForm } from './useSupplyForm';

/** Edits a `stored` spool type, or makes a new one from what is known at the `start`. */
export default function SpoolTypeSheet({ stored, start, onSaved, onClose }) {
  const { form, save } = useSupplyForm('spoolTypes', { stored, blank: { ...BLANK_SPOOL_TYPE, ...start }, onSaved });
  return (
    <FormSheet
      form={form}
      title={stored ? 'Edit spool type' : 'New spool type'}
      submitTitle="Save spool type"
      onSubmit={(values) => save(spoolTypeFrom(values))}
      onClose={onClose}
    >
      <Columns>
        <TextField name="color" label="Color" autoCapitalize="words" />
        <TextField name="material" label="Material" required="Like PLA or PETG" autoCapitalize="characters" />
      </Columns>
      <SwatchField />
      <Columns>
        <NumberField name="pricePerSpool" kind="money" label="Price per spool" required />
        <NumberField name="netGrams" kind="grams" label="Net weight" required aboveZero />
      </Columns>
      <TextField name="brand" label="Brand" autoCapitalize="words" />
      {!stored && <StepperField name="startingCount" label="Spools on hand" min={0} />}
    </FormSheet>
  );
}

export const NEW_SPOOL_TYPE = { title: 'New spool type', Sheet: SpoolTypeSheet };
