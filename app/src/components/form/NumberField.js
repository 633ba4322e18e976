import { useState } from 'react';
import { useController } from 'react-hook-form';
import { FIELD_KINDS, fieldProblem, readField, writeField } from '../../domain/fields';
import { useFormat } from '../../hooks/useFormat';
import Text from '../Text';
import Field, { isRequired } from './Field';
import Input from './Input';

const KEYPADS = { count: 'numeric', minutes: 'text' };

/** A typed number of one of the FIELD_KINDS. The form holds the number, and the field what was typed. */
export default function NumberField({ name, kind, label, about, hint, required, aboveZero, max, ...input }) {
  const format = useFormat();
  const validate = (number) =>
    fieldProblem(kind, number, { required: isRequired(required), aboveZero, max }, format) ?? true;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ name, rules: { validate } });
  const [typed, setTyped] = useState(null);
  const text =
    typed !== null && Object.is(readField(kind, typed, format), value) ? typed : writeField(kind, value, format);

  function type(newText) {
    setTyped(newText);
    onChange(readField(kind, newText, format));
  }

  // Leaving the field shows how the text was understood.
  function leave() {
    if (!Number.isNaN(value)) setTyped(null);
    onBlur();
  }

  const sign = kind === 'money' ? format.symbol : FIELD_KINDS[kind].unit;
  const side = kind === 'money' && !format.symbolAfter ? 'before' : 'after';
  return (
    <Field label={label} hint={hint} error={error}>
      <Input
        ref={ref}
        label={about ? `${label}, ${about}` : label}
        value={text}
        onChangeText={type}
        onBlur={leave}
        hasError={Boolean(error)}
        inputMode={KEYPADS[kind] ?? 'decimal'}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={40}
        {...{
          [side]: sign && (
            <Text size="md" tone="muted">
              {sign}
            </Text>
          ),
        }}
        {...input}
      />
    </Field>
  );
}
