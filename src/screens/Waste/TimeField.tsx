import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type {ReactElement} from 'react';
import {Platform} from 'react-native';

import {Button} from '../../components/Button';
import {atTime, timeOf} from '../../lib/time';

export type TimeFieldProps = {
  label: string;
  time: string;
  onChange: (time: string) => void;
};

export function TimeField({
  label,
  time,
  onChange,
}: TimeFieldProps): ReactElement {
  const picker = {
    mode: 'time',
    // A day on which the clocks do not change, so that every time exists.
    value: atTime(new Date(2024, 0, 15), time),
    onValueChange: (_: unknown, date: Date) => onChange(timeOf(date)),
  } as const;

  return Platform.OS === 'android' ? (
    <Button
      look="outlined"
      icon="schedule"
      label={time}
      aria-label={`${label}: ${time}`}
      onPress={() => DateTimePickerAndroid.open({...picker, is24Hour: true})}
    />
  ) : (
    // iOS takes the 24-hour clock from the locale.
    <DateTimePicker {...picker} locale="it-IT" accessibilityLabel={label} />
  );
}
