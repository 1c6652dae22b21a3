import type { ReactNode } from 'react';

import type { TimePickerProps } from '@/services/time-picker';

export function BrowserTimePicker({ time, onChange }: TimePickerProps): ReactNode {
  return (
    <input
      type="time"
      aria-label="Time"
      value={time}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{ alignSelf: 'center', padding: 12, fontSize: 22 }}
    />
  );
}
