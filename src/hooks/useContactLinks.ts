import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { buildWhatsAppUrl } from '@/lib/phone';

interface ContactLinks {
  openDialer: (phone: string) => void;
  openWhatsApp: (phone: string | null, text?: string) => void;
  openMailComposer: (email: string) => void;
}

export function useContactLinks(): ContactLinks {
  const { t } = useTranslation();
  const { links } = useServices();
  const toast = useToast();

  function openUrl(url: string): void {
    links.openUrl(url).catch(() => toast.showError(t('common.linkFailed')));
  }

  return {
    openDialer: (phone) => openUrl(`tel:${phone}`),
    openWhatsApp: (phone, text) => openUrl(buildWhatsAppUrl(phone, text)),
    openMailComposer: (email) => openUrl(`mailto:${email}`),
  };
}
