import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { spacing } from '@/theme';

import { Icon } from './Icon';
import { TextField, type TextFieldProps } from './TextField';
import { Touchable } from './Touchable';

export function PasswordField(fieldProps: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <Touchable
          aria-label={t(isRevealed ? 'signIn.hidePassword' : 'signIn.showPassword')}
          hitSlop={spacing.md}
          onPress={() => setIsRevealed(!isRevealed)}
        >
          <Icon icon={isRevealed ? EyeOff : Eye} />
        </Touchable>
      }
      {...fieldProps}
    />
  );
}
