import type { UnitDetail } from '@moftah/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { globalStyles } from '@/theme';

import { useUnitActions } from '../hooks/useUnitActions';

export function UnitActionBar({ unit }: { unit: UnitDetail }): ReactNode {
  const { t } = useTranslation();
  const actions = useUnitActions(unit);
  return (
    <>
      {actions.blockReason && (
        <AppText variant="caption" weight="medium" color="onTint" align="center">
          {t(`unitDetail.blocked.${actions.blockReason}`)}
        </AppText>
      )}
      <View style={globalStyles.rowWrap}>
        <Button
          label={t('unitDetail.bookVisit')}
          variant="secondary"
          isDisabled={!actions.canBookVisit}
          onPress={actions.bookVisit}
          style={styles.button}
        />
        <Button
          label={t('unitDetail.startDeal')}
          variant="secondary"
          isDisabled={!actions.canStartDeal}
          onPress={actions.startDeal}
          style={styles.button}
        />
        <Button
          label={t('unitDetail.createQuote')}
          isDisabled={!actions.canCreateQuote}
          onPress={actions.createQuote}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Without padding the three labels fit on one line at 320 points; larger text wraps the row.
  button: { flexGrow: 1, paddingHorizontal: 0 },
});
