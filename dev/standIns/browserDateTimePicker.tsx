import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';
import type { ReactNode } from 'react';

import type { DateTimePickerProps, DateTimePickerService } from '@/services/dateTimePicker';
import { colors, fontFamilies, radius, spacing } from '@/theme';

const INPUT_STYLE = {
  alignSelf: 'stretch',
  padding: spacing.md,
  border: `1px solid ${colors.primary.default}`,
  borderRadius: radius.card,
  font: `15px ${fontFamilies.regular}`,
};

function BrowserPicker({ mode, value, timeZone, onChange }: DateTimePickerProps): ReactNode {
  const parts = {
    date: formatInTimeZone(value, timeZone, 'yyyy-MM-dd'),
    time: formatInTimeZone(value, timeZone, 'HH:mm'),
  };

  function handleInput(text: string): void {
    if (!text) return;
    const newParts = { ...parts, [mode]: text };
    onChange(fromZonedTime(`${newParts.date}T${newParts.time}`, timeZone));
  }

  return (
    <input
      type={mode}
      max={mode === 'date' ? '9999-12-31' : undefined}
      value={parts[mode]}
      onChange={(event) => handleInput(event.target.value)}
      style={INPUT_STYLE}
    />
  );
}

export const browserDateTimePicker: DateTimePickerService = { Picker: BrowserPicker };
