import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH } from '@/lib/forms';
import { spacing } from '@/theme';

import { Icon } from './Icon';
import { TextField, type TextFieldProps } from './TextField';
import { Touchable } from './Touchable';

export function SearchField(fieldProps: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const clearButton = (
    <Touchable
      aria-label={t('common.clearSearch')}
      hitSlop={spacing.md}
      onPress={() => fieldProps.onChange('')}
    >
      <Icon icon={X} />
    </Touchable>
  );
  return (
    <TextField
      role="searchbox"
      isLabelHidden
      placeholder={fieldProps.label}
      maxLength={MAX_NAME_LENGTH}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      leading={<Icon icon={Search} size={18} />}
      trailing={fieldProps.value ? clearButton : null}
      {...fieldProps}
    />
  );
}
