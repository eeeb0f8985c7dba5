import type { Language, QuoteDetail } from '@moftah/api-client';
import { useMutation } from '@tanstack/react-query';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share2 from 'lucide-react-native/icons/share-2';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/Button';
import { useServices } from '@/contexts/ServicesContext';
import { useMember } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useContactLinks } from '@/hooks/useContactLinks';
import { getAppLanguage } from '@/lib/language';
import { formatPhone } from '@/lib/phone';
import { useUploadQuotePdf } from '@/queries/quotes';

import { buildQuoteHtml } from '../document/buildQuoteHtml';
import { buildQuoteFileName, buildQuoteMessage } from '../quoteText';
import { useQuoteAssets } from './useQuoteAssets';

export interface QuoteSharing {
  /** The document that is previewed and printed; undefined while the quote or an asset loads. */
  html: string | undefined;
  language: Language;
  setLanguage: (language: Language) => void;
  shareAction: ButtonProps;
  messageAction: ButtonProps | undefined;
  /** Set if an asset failed to load. */
  retryAssets: (() => void) | undefined;
  /** Set if the upload of this quote's PDF failed. */
  retryUpload: (() => void) | undefined;
}

export function useQuoteSharing(quote: QuoteDetail | undefined): QuoteSharing {
  const { t } = useTranslation();
  const { documents } = useServices();
  const toast = useToast();
  const member = useMember();
  const { openWhatsApp } = useContactLinks();
  const [language, setLanguage] = useState(getAppLanguage);
  const { assets, retryAssets } = useQuoteAssets(quote?.photoUrl ?? null, member.logoUrl);
  const html = useMemo(() => {
    if (!quote || !assets) return undefined;
    const formattedPhone = formatPhone(member.phone);
    return buildQuoteHtml({ quote, member: { ...member, formattedPhone }, assets, language });
  }, [quote, member, assets, language]);

  const uploadPdf = useUploadQuotePdf();
  const sharePdf = useMutation({
    async mutationFn() {
      if (!quote || !html) return;
      const pdf = await documents.printPdf(html, buildQuoteFileName(quote));
      uploadPdf.mutate({ quoteId: quote.id, file: pdf.file });
      await pdf.openShareSheet();
    },
    onError: () => toast.showError(t('quote.shareFailed')),
  });

  function retryUpload(): void {
    if (!uploadPdf.isError) return;
    uploadPdf.mutate(uploadPdf.variables, {
      onSuccess: () => toast.showSuccess(t('quote.uploaded')),
    });
  }

  const hasFailedUpload = uploadPdf.isError && uploadPdf.variables.quoteId === quote?.id;
  return {
    html,
    language,
    setLanguage,
    shareAction: {
      label: t('quote.sharePdf'),
      icon: Share2,
      isDisabled: html === undefined,
      isLoading: sharePdf.isPending,
      onPress: sharePdf.mutate,
    },
    messageAction: quote && {
      label: t('common.whatsApp'),
      icon: MessageCircle,
      variant: 'success',
      onPress: () => openWhatsApp(quote.clientPhone, buildQuoteMessage(quote, language)),
    },
    retryAssets,
    retryUpload: hasFailedUpload ? retryUpload : undefined,
  };
}
