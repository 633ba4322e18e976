import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { dayOf, startOfDay } from '../../domain/dates';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../Theme';
import FieldButton from './FieldButton';

export default function DateInput({ label, day, latest, onChange, hasError }) {
  const { colors, isDark } = useTheme();
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const picker = {
    mode: 'date',
    value: new Date(startOfDay(day ?? latest)),
    maximumDate: new Date(startOfDay(latest)),
    onValueChange: (_event, date) => onChange(dayOf(date.getTime())),
  };
  const open = () => (Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setIsOpen(!isOpen));

  return (
    <>
      <FieldButton
        label={label}
        text={day && format.longDay(day)}
        placeholder="Choose a date"
        icon="calendar-outline"
        hasError={hasError}
        onPress={open}
      />
      {isOpen && (
        <DateTimePicker
          {...picker}
          display="inline"
          accentColor={colors.brand}
          themeVariant={isDark ? 'dark' : 'light'}
        />
      )}
    </>
  );
}
