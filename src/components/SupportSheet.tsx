import type { SupportContact } from '@moftah/api-client';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useContactLinks } from '@/hooks/useContactLinks';
import { formatPhone } from '@/lib/phone';
import { useSupportContact } from '@/queries/profile';

import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { RowGroup } from './Card';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Notice } from './Notice';
import { QueryView } from './QueryView';
import { CardListSkeleton } from './Skeleton';

export function SupportSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const contactQuery = useSupportContact();
  return (
    <BottomSheet title={t('support.title')} onClose={onClose}>
      <AppText color="onTint">{t('support.message')}</AppText>
      <QueryView query={contactQuery} skeleton={<CardListSkeleton cardCount={2} imageSize={40} />}>
        {(contact) => <SupportChannels {...contact} />}
      </QueryView>
    </BottomSheet>
  );
}

function SupportChannels({ phone, email }: SupportContact): ReactNode {
  const { t } = useTranslation();
  const { openDialer, openWhatsApp, openMailComposer } = useContactLinks();
  if (!phone && !email) return <Notice message={t('support.unavailable')} />;

  return (
    <RowGroup>
      {phone ? (
        <ListRow
          title={t('common.call')}
          subtitle={formatPhone(phone)}
          leading={<IconTile icon={Phone} tone="info" />}
          onPress={() => openDialer(phone)}
        />
      ) : null}
      {phone ? (
        <ListRow
          title={t('common.whatsApp')}
          subtitle={formatPhone(phone)}
          leading={<IconTile icon={MessageCircle} tone="success" />}
          onPress={() => openWhatsApp(phone)}
        />
      ) : null}
      {email ? (
        <ListRow
          title={t('signIn.email')}
          subtitle={email}
          leading={<IconTile icon={Mail} />}
          onPress={() => openMailComposer(email)}
        />
      ) : null}
    </RowGroup>
  );
}
