import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

export interface TimePickerProps {
  time: Date;
  onChange: (time: Date) => void;
  /** Called when a picker that is a dialog has closed. */
  onClose: () => void;
}

function InlineTimePicker({ time, onChange }: TimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      value={time}
      onValueChange={(_event, selectedTime) => onChange(selectedTime)}
      style={{ alignSelf: 'center' }}
    />
  );
}

/** Uses the imperative API, because the library's component resets an open dialog on every render. */
function DialogTimePicker({ time, onChange, onClose }: TimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: time,
      onValueChange: (_event, selectedTime) => {
        onChange(selectedTime);
        onClose();
      },
      onDismiss: onClose,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

/** The platform's time picker. It is open while it is mounted. */
export const TimePicker = Platform.OS === 'android' ? DialogTimePicker : InlineTimePicker;
