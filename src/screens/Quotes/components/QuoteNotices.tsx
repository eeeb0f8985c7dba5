import type { QuoteDetail } from '@moftah/api-client';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { TextButton } from '@/components/TextButton';

import type { QuoteSharing } from '../hooks/useQuoteSharing';

interface QuoteNoticesProps {
  quote: QuoteDetail;
  sharing: QuoteSharing;
}

export function QuoteNotices({ quote, sharing }: QuoteNoticesProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function startNewQuote(): void {
    const unitId = quote.unitChange === 'repriced' ? quote.unitId : undefined;
    const leadId = quote.clientPhone === null ? undefined : quote.leadId;
    navigation.navigate('CreateQuote', { unitId, leadId });
  }

  return (
    <>
      {quote.unitChange && (
        <Notice tone="warning" message={t(`quote.unitChange.${quote.unitChange}.message`)}>
          <TextButton label={t('quote.createNew')} onPress={startNewQuote} />
        </Notice>
      )}
      {sharing.retryAssets && (
        <Notice tone="warning" message={t('quote.assetsFailed')}>
          <TextButton label={t('common.tryAgain')} onPress={sharing.retryAssets} />
        </Notice>
      )}
      {sharing.retryUpload && (
        <Notice tone="warning" message={t('quote.uploadFailed')}>
          <TextButton label={t('quote.retryUpload')} onPress={sharing.retryUpload} />
        </Notice>
      )}
    </>
  );
}
