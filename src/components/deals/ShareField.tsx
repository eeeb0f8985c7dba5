import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { TextField, type TextFieldProps } from '@/components/TextField';
import { formatPercent } from '@/lib/numbers';
import { parseSharePct } from '@/lib/shares';
import { globalStyles } from '@/theme';

const PRESET_PCTS = [20, 30, 40, 50];

/** A field for a percentage of a payout, with the usual shares one tap away. */
export function ShareField(fieldProps: TextFieldProps): ReactNode {
  const sharePct = parseSharePct(fieldProps.value);
  return (
    <View style={globalStyles.stack}>
      <TextField
        isLeftToRight
        keyboardType="decimal-pad"
        returnKeyType="done"
        trailing={<AppText color="secondary">%</AppText>}
        {...fieldProps}
      />
      <View style={globalStyles.rowWrap}>
        {PRESET_PCTS.map((presetPct) => (
          <Chip
            key={presetPct}
            label={formatPercent(presetPct)}
            isSelected={presetPct === sharePct}
            onPress={() => fieldProps.onChange(String(presetPct))}
          />
        ))}
      </View>
    </View>
  );
}
