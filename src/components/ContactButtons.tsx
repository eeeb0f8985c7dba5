import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useContactLinks } from '@/hooks/useContactLinks';
import { globalStyles } from '@/theme';

import { ButtonRow } from './ButtonRow';
import { IconButton } from './IconButton';

/** Call and WhatsApp as two labelled buttons that share a row. */
export function ContactButtons({ phone }: { phone: string }): ReactNode {
  const { t } = useTranslation();
  const { openDialer, openWhatsApp } = useContactLinks();
  return (
    <ButtonRow
      buttons={[
        {
          label: t('common.call'),
          icon: Phone,
          variant: 'secondary',
          onPress: () => openDialer(phone),
        },
        {
          label: t('common.whatsApp'),
          icon: MessageCircle,
          variant: 'success',
          onPress: () => openWhatsApp(phone),
        },
      ]}
    />
  );
}

/** Call and WhatsApp as two icons at the end of a list row. */
export function ContactIconButtons({ name, phone }: { name: string; phone: string }): ReactNode {
  const { t } = useTranslation();
  const { openDialer, openWhatsApp } = useContactLinks();
  return (
    <View style={globalStyles.row}>
      <IconButton
        label={t('common.callPerson', { name })}
        icon={Phone}
        variant="secondary"
        onPress={() => openDialer(phone)}
      />
      <IconButton
        label={t('common.whatsAppPerson', { name })}
        icon={MessageCircle}
        variant="success"
        onPress={() => openWhatsApp(phone)}
      />
    </View>
  );
}
