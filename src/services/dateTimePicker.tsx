import DateTimePicker from '@react-native-community/datetimepicker';
import { type ComponentType, type ReactNode, useCallback } from 'react';
import { Platform } from 'react-native';

import { isRightToLeft } from '@/i18n';
import { colors } from '@/theme';

export interface DateTimePickerProps {
  /** The part of value that the picker changes. */
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  timeZone: string;
  /** Android resets its open dialog when the identity of onChange or onClose changes. */
  onChange: (value: Date) => void;
  onClose: () => void;
}

export interface DateTimePickerService {
  /** Open while it is mounted: in place on iOS, as a dialog on Android. */
  Picker: ComponentType<DateTimePickerProps>;
}

const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

function NativePicker({
  timeZone,
  onChange,
  onClose,
  ...pickerProps
}: DateTimePickerProps): ReactNode {
  const handleValueChange = useCallback(
    (_event: unknown, value: Date) => {
      if (Platform.OS === 'android') onClose();
      onChange(value);
    },
    [onChange, onClose],
  );
  return (
    <DateTimePicker
      {...pickerProps}
      display={Platform.OS === 'ios' ? IOS_DISPLAYS[pickerProps.mode] : 'default'}
      timeZoneName={timeZone}
      locale={isRightToLeft() ? 'ar_EG@numbers=latn' : 'en_US'}
      themeVariant="light"
      accentColor={colors.primary.default}
      onValueChange={handleValueChange}
      onDismiss={onClose}
    />
  );
}

export const nativeDateTimePicker: DateTimePickerService = { Picker: NativePicker };
