import { useController } from 'react-hook-form';
import Chips from '../Chips';
import Field from './Field';

export default function ChipsField({ name, label, hint, ...chips }) {
  const { field } = useController({ name });
  return (
    <Field label={label} hint={hint}>
      <Chips label={label} value={field.value} onChange={field.onChange} fill {...chips} />
    </Field>
  );
}
