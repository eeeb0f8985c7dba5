import { Image } from 'expo-image';
import IdCard from 'lucide-react-native/icons/id-card';
import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { PhotoSourceSheet } from '@/components/PhotoSourceSheet';
import { Touchable } from '@/components/Touchable';
import type { PickedPhoto } from '@/services/photoPicker';
import { colors, radius, spacing } from '@/theme';

interface DocumentFieldProps {
  value: PickedPhoto | null;
  onChange: (photo: PickedPhoto) => void;
  error?: string;
  ref?: Ref<{ focus: () => void }>;
}

export function DocumentField({ value, onChange, error, ref }: DocumentFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  // The form focuses its first invalid field, which can be scrolled out of view.
  useImperativeHandle(ref, () => ({ focus: openSheet }), []);

  return (
    <View style={styles.field}>
      <AppText variant="caption" weight="semibold">
        {t('apply.document')}
      </AppText>
      <Touchable onPress={openSheet} style={[styles.box, Boolean(error) && styles.invalid]}>
        {value ? (
          <Image source={value.previewUri} contentFit="contain" style={styles.preview} />
        ) : (
          <IconTile icon={IdCard} tone="info" size="large" />
        )}
        <AppText weight="semibold" color="brand" align="center">
          {t(value ? 'apply.replacePhoto' : 'apply.addPhoto')}
        </AppText>
      </Touchable>
      <AppText
        role={error ? 'alert' : undefined}
        variant="caption"
        color={error ? 'danger' : 'secondary'}
      >
        {error ?? t('apply.documentHint')}
      </AppText>
      {isSheetOpen && (
        <PhotoSourceSheet
          title={t('apply.document')}
          kind="document"
          onPick={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  box: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary.soft,
    borderRadius: radius.card,
    backgroundColor: colors.primary.tint,
  },
  invalid: { borderColor: colors.accent.danger },
  preview: { width: '100%', height: 160 },
});
