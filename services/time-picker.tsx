import DateTimePicker from '@react-native-community/datetimepicker';
import type { ComponentType, ReactNode } from 'react';
import { Platform } from 'react-native';

import { createDateAtTime, formatTimeOfDay } from '@/lib/dates';

export interface TimePickerProps {
  /** A local time, as HH:MM. */
  time: string;
  onChange: (time: string) => void;
  /** Called when the picker is a dialog and the dialog has closed. */
  onClose: () => void;
}

export type TimePickerComponent = ComponentType<TimePickerProps>;

export function DeviceTimePicker({ time, onChange, onClose }: TimePickerProps): ReactNode {
  const isDialog = Platform.OS === 'android';
  return (
    <DateTimePicker
      mode="time"
      display={isDialog ? 'default' : 'spinner'}
      value={createDateAtTime(time)}
      onValueChange={(_event, date) => {
        if (isDialog) onClose();
        onChange(formatTimeOfDay(date));
      }}
      onDismiss={onClose}
    />
  );
}
