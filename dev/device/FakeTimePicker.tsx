import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SPACING } from '../../common/theme';
import { TextField } from '../../src/components/ui/TextField';
import type { TimePickerProps } from '../../src/services/device/TimePicker';

/** A text field in place of the platform's time picker. */
export function FakeTimePicker({ time, onChange }: TimePickerProps): ReactElement {
  function changeTime(text: string): void {
    const [, hour, minute] = /^([01]?\d|2[0-3]):([0-5]\d)$/.exec(text) ?? [];
    if (hour && minute) {
      onChange(dayjs(time).hour(Number(hour)).minute(Number(minute)).toDate());
    }
  }

  return (
    <View style={{ padding: SPACING.md }}>
      <TextField label="24-hour time" defaultValue={dayjs(time).format('HH:mm')} onChangeText={changeTime} />
    </View>
  );
}
