import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import TextField from '../../components/form/TextField';
import FormSheet from '../../components/overlay/FormSheet';
import PickerSheet from '../../components/overlay/PickerSheet';
import SectionTitle from '../../components/SectionTitle';
import Text from '../../components/Text';
import { isMistyped, LONGEST_CODE } from '../../domain/barcode';
import { selectSpoolTypes } from '../../store/selectors/catalog';
import SpoolTypeSheet from './SpoolTypeSheet';

export function TypeCodeSheet({ onEnter, onClose }) {
  const form = useForm({ defaultValues: { code: '' } });
  return (
    <FormSheet
      form={form}
      title="Type the code"
      submitTitle="Add spool"
      onSubmit={({ code }) => onEnter(code)}
      onClose={onClose}
    >
      <TextField
        name="code"
        label="Barcode"
        hint="The digits or letters under the bars."
        required="Enter the code"
        longest={LONGEST_CODE}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormSheet>
  );
}

export function UnknownCodeSheet({ intake: { unknownCode, addToType, showNewType, stopAsking } }) {
  const spoolTypes = useSelector(selectSpoolTypes);
  const [isCreating, setIsCreating] = useState(false);

  function finish(spoolType) {
    stopAsking();
    showNewType(spoolType);
  }

  return (
    <PickerSheet
      title="Unknown code"
      items={spoolTypes}
      detailOf={({ brand }) => brand}
      onPick={addToType}
      onClose={stopAsking}
    >
      <Text weight="semibold">{unknownCode}</Text>
      <Text tone="muted">{`None of your spool types has it${isMistyped(unknownCode) ? ', and its check digit is wrong, so it may be mistyped' : ''}. Nothing is counted unless you save it.`}</Text>
      <Button icon="add" title="New spool type" onPress={() => setIsCreating(true)} />
      {spoolTypes.length > 0 && <SectionTitle title="Or add it to one you have" className="mt-2" />}
      {isCreating && (
        <SpoolTypeSheet start={{ barcodes: [unknownCode] }} onSaved={finish} onClose={() => setIsCreating(false)} />
      )}
    </PickerSheet>
  );
}
