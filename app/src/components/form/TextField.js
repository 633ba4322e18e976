import { useController } from 'react-hook-form';
import Field from './Field';
import Input from './Input';

// An Etsy title is at most 140 characters.
const LONGEST = 200;

/** `required` is the message for leaving it empty. `check` gives any other problem with the text. */
export default function TextField({ name, label, hint, required, longest = LONGEST, check, ...input }) {
  const validate = (text) => {
    if (required && text.trim() === '') return required;
    return text.length > longest ? `Keep this to ${longest} characters` : check?.(text) || true;
  };
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ name, rules: { validate } });
  return (
    <Field label={label} hint={hint} error={error}>
      <Input
        ref={ref}
        label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={Boolean(error)}
        {...input}
      />
    </Field>
  );
}
