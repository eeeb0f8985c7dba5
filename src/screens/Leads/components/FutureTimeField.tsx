import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { useServices } from '@/contexts/ServicesContext';
import { CAIRO_TIME_ZONE, formatInCairo, formatTime } from '@/lib/dates';
import type { DateTimePickerProps } from '@/services/dateTimePicker';

type FutureTimeFieldProps = Pick<DateTimePickerProps, 'value' | 'onChange'>;

/** A date row and a time row, in Cairo time, that each open the platform's picker. */
export function FutureTimeField({ value, onChange }: FutureTimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { Picker } = useServices().dateTimePicker;
  const [minimumDate] = useState(() => new Date());
  const [openMode, setOpenMode] = useState<DateTimePickerProps['mode'] | null>(null);
  const closePicker = useCallback(() => setOpenMode(null), []);
  const rows = [
    { mode: 'date', icon: CalendarDays, title: formatInCairo(value, 'EEEE d MMM yyyy') },
    { mode: 'time', icon: Clock, title: formatTime(value) },
  ] as const;

  return (
    <>
      <RowGroup>
        {rows.map(({ mode, icon, title }) => (
          <ListRow
            key={mode}
            title={title}
            subtitle={t(`followUp.${mode}`)}
            leading={<IconTile icon={icon} tone={mode === openMode ? 'info' : 'neutral'} />}
            onPress={() => setOpenMode(mode === openMode ? null : mode)}
          />
        ))}
      </RowGroup>
      {openMode && (
        <View style={styles.picker}>
          <Picker
            key={openMode}
            mode={openMode}
            value={value}
            minimumDate={minimumDate}
            timeZone={CAIRO_TIME_ZONE}
            onChange={onChange}
            onClose={closePicker}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
