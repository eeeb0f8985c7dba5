import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Notice } from '@/components/Notice';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { translateErrorCode } from '@/lib/errors';
import type { ListedLead } from '@/lib/leads';

import { DiscardLeadsSheet } from './DiscardLeadsSheet';
import { LeadProfileCard } from './LeadProfileCard';

/** A lead that is only on the phone: waiting to be sent, or refused by the server. */
export function QueuedLeadDetail({ lead }: { lead: ListedLead }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const rejectionCode = lead.queueEntry?.rejectionCode;
  const openForm = (): void => navigation.navigate('NewLead', { queuedLeadId: lead.id });

  const buttons: ButtonProps[] = rejectionCode
    ? [
        { label: t('leadQueue.discard'), variant: 'outline', onPress: () => setIsDiscarding(true) },
        { label: t('leadQueue.fix'), onPress: openForm },
      ]
    : [{ label: t('lead.edit'), icon: Pencil, variant: 'secondary', onPress: openForm }];

  return (
    <>
      <Screen
        header={<ScreenHeader title={t('lead.title')} />}
        footer={<ButtonRow buttons={buttons} />}
      >
        <ScreenScrollView>
          <LeadProfileCard lead={lead} />
          {rejectionCode ? (
            <Notice
              tone="danger"
              title={t('leadQueue.rejectedTitle')}
              message={translateErrorCode(rejectionCode, 'invalid_input')}
            />
          ) : (
            <Notice
              tone="warning"
              icon={CloudUpload}
              title={t('leadQueue.pending')}
              message={t('leadQueue.pendingMessage')}
            />
          )}
        </ScreenScrollView>
      </Screen>
      {isDiscarding && (
        <DiscardLeadsSheet
          title={t('leadQueue.discardTitle')}
          leadIds={[lead.id]}
          onDiscarded={navigation.goBack}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </>
  );
}
