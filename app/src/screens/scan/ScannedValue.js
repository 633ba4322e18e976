import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import Badge from '../../components/Badge';
import Chips from '../../components/Chips';
import NumberField from '../../components/form/NumberField';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import Text from '../../components/Text';
import Wrap from '../../components/Wrap';

const readingsOf = (found) => (found ? [found, ...found.others] : []);

/** The reading that a value is, unless the seller typed their own. */
export const readingFor = (found, value) => readingsOf(found).find((reading) => reading.value === value);

/** One of the scan's two values: where it came from, its other readings, and a way to type it. */
export default function ScannedValue({ name, title, icon, tone, found, write, required, children }) {
  const { setValue } = useFormContext();
  const value = useWatch({ name });
  const [isEditing, setIsEditing] = useState(!found);
  const source = readingFor(found, value)?.label;
  const options = readingsOf(found).map((reading) => ({
    value: reading.value,
    label: [write(reading.value), reading.caption].filter(Boolean).join(' '),
  }));

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={tone} />
        <View className="flex-1">
          {isEditing ? (
            <NumberField
              name={name}
              kind={name}
              label={title}
              required={required}
              aboveZero
              autoFocus={Boolean(found)}
            />
          ) : (
            <>
              <Text tone="muted">{source ? `${title} · from “${source}”` : title}</Text>
              <Text size="xl" weight="bold">
                {write(value)}
              </Text>
            </>
          )}
          {children}
        </View>
        {!isEditing && (
          <View className="-mx-2">
            <IconButton
              icon="create-outline"
              tone="brand"
              label={`Edit ${title.toLowerCase()}`}
              onPress={() => setIsEditing(true)}
            />
          </View>
        )}
      </View>
      {found?.sure === false && value === found.value && (
        <Wrap>
          <Badge label="Not sure. Check it against your slicer" icon="alert-circle" tone="warn" />
        </Wrap>
      )}
      {options.length > 1 && (
        <Chips
          label={`${title} readings`}
          options={options}
          value={value}
          onChange={(chosen) => setValue(name, chosen, { shouldValidate: true })}
        />
      )}
    </View>
  );
}
