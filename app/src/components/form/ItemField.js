import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { findItem, itemLabel } from '../../domain/stock';
import Button from '../Button';
import ItemPicture from '../ItemPicture';
import PickerSheet from '../overlay/PickerSheet';
import Field, { isRequired } from './Field';
import FieldButton from './FieldButton';

/** Holds the id of one of `items`. `creator`, { title, Sheet }, lets the seller add one from here. */
export default function ItemField({
  name,
  label,
  hint,
  placeholder,
  required,
  items,
  noteOf,
  detailOf = noteOf,
  creator,
  clearTitle,
}) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ name, rules: { validate: (id) => Boolean(id) || !isRequired(required) || placeholder } });
  const item = useSelector((state) => findItem(state.catalog, value));
  const [open, setOpen] = useState(null);
  const close = () => setOpen(null);
  const choose = ({ id }) => onChange(id);

  function clear() {
    close();
    onChange(null);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <FieldButton
        ref={ref}
        label={label}
        left={item && <ItemPicture id={item.id} size={24} />}
        text={item && itemLabel(item)}
        placeholder={placeholder}
        note={item && noteOf?.(item)}
        hasError={Boolean(error)}
        onPress={() => setOpen(creator && items.length === 0 ? 'creator' : 'picker')}
      />
      {open === 'picker' && (
        <PickerSheet title={label} items={items} detailOf={detailOf} chosenId={value} onPick={choose} onClose={close}>
          {creator && <Button variant="tinted" icon="add" title={creator.title} onPress={() => setOpen('creator')} />}
          {clearTitle && item && <Button variant="text" title={clearTitle} onPress={clear} />}
        </PickerSheet>
      )}
      {open === 'creator' && <creator.Sheet onSaved={choose} onClose={close} />}
    </Field>
  );
}
