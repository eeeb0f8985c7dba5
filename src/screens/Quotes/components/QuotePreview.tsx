import { Language, type QuoteDetail } from '@moftah/api-client';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ScreenScrollView } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useServices } from '@/contexts/ServicesContext';
import { LANGUAGE_NAMES } from '@/lib/language';
import { colors, globalStyles, spacing } from '@/theme';

import type { QuoteSharing } from '../hooks/useQuoteSharing';
import { QuoteNotices } from './QuoteNotices';
import { DocumentSkeleton } from './DocumentSkeleton';
import { ScheduleSheet } from './ScheduleSheet';

interface QuotePreviewProps {
  quote: QuoteDetail;
  sharing: QuoteSharing;
}

export function QuotePreview({ quote, sharing }: QuotePreviewProps): ReactNode {
  const { t } = useTranslation();
  const { HtmlPreview } = useServices().documents;
  const [isScheduleOpen, setIsScheduleOpen] = useState(false);

  return (
    <>
      <View style={styles.toolbar}>
        <View style={globalStyles.row}>
          <View style={globalStyles.fill}>
            <SegmentedControl
              options={Object.values(Language).map((value) => ({
                value,
                label: LANGUAGE_NAMES[value],
              }))}
              value={sharing.language}
              onChange={sharing.setLanguage}
            />
          </View>
          <IconButton
            icon={ChartColumn}
            label={t('schedule.seeFull')}
            variant="secondary"
            onPress={() => setIsScheduleOpen(true)}
          />
        </View>
        <QuoteNotices quote={quote} sharing={sharing} />
      </View>
      <View style={globalStyles.fill}>
        {sharing.html ? (
          <HtmlPreview html={sharing.html} label={t('quote.previewLabel')} />
        ) : (
          <ScreenScrollView>
            <DocumentSkeleton />
          </ScreenScrollView>
        )}
      </View>
      {isScheduleOpen && (
        <ScheduleSheet schedule={quote.schedule} onClose={() => setIsScheduleOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background.surface,
  },
});
