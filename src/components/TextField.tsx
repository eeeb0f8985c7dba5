import { type ReactNode, type Ref, useContext, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { useAutoFocus } from '@/hooks/useAutoFocus';
import { isRightToLeft } from '@/i18n';
import { colors, fontFamilies, MAX_FONT_SCALE, radius, sizes, spacing, typography } from '@/theme';

import { AppText } from './AppText';
import { FocusedFieldContext } from './FormScrollView';

export interface TextFieldProps extends Omit<
  TextInputProps,
  'onChange' | 'onChangeText' | 'style'
> {
  label: string;
  value: string;
  onChange: (value: string) => void;
  error?: string;
  hint?: string;
  isOptional?: boolean;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  /** For emails, phone numbers and codes, which read left to right in Arabic too. */
  isLeftToRight?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  onChange,
  onFocus,
  onBlur,
  error,
  hint,
  isOptional = false,
  isLabelHidden = false,
  isLeftToRight = false,
  leading,
  trailing,
  style,
  autoFocus = false,
  ref,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  const isFocusedOnMount = useAutoFocus(inputRef, autoFocus);
  const reportFocusedField = useContext(FocusedFieldContext);
  const helperText = error ?? hint;

  useImperativeHandle(ref, () => inputRef.current!, []);

  return (
    <View ref={fieldRef} style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="caption" weight="semibold">
          {isOptional ? t('common.optionalLabel', { label }) : label}
        </AppText>
      )}
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {leading}
        <TextInput
          ref={inputRef}
          autoFocus={isFocusedOnMount}
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.text.secondary}
          cursorColor={colors.primary.default}
          // An iOS number pad has no return key, and the default label of its button is English.
          inputAccessoryViewButtonLabel={t(
            inputProps.returnKeyType === 'next' ? 'common.next' : 'common.done',
          )}
          onChangeText={onChange}
          onFocus={(event) => {
            setIsFocused(true);
            reportFocusedField?.(fieldRef.current);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            reportFocusedField?.(null);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            // Unlike that of Text, the alignment of TextInput is not mirrored.
            { textAlign: isRightToLeft() ? 'right' : 'left' },
            isLeftToRight && styles.leftToRight,
            inputProps.multiline && styles.multiline,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
      {Boolean(helperText) && (
        <AppText
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'secondary'}
        >
          {helperText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border.default,
    borderRadius: radius.card,
    backgroundColor: colors.background.surface,
  },
  focused: { borderColor: colors.primary.default },
  invalid: { borderColor: colors.accent.danger },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontFamily: fontFamilies.regular,
    fontSize: typography.title.fontSize,
    color: colors.text.primary,
  },
  leftToRight: { writingDirection: 'ltr' },
  multiline: { minHeight: 96, maxHeight: 180, textAlignVertical: 'top' },
});
