import { TextInput } from 'react-native';

import type { DateTimePickerService } from '@/services/dateTimePicker';

/** A field labelled as `date picker in Africa/Cairo` that takes an ISO 8601 timestamp. */
export const fakeDateTimePicker: DateTimePickerService = {
  Picker: ({ mode, timeZone, onChange }) => (
    <TextInput
      aria-label={`${mode} picker in ${timeZone}`}
      onChangeText={(timestamp) => onChange(new Date(timestamp))}
    />
  ),
};
