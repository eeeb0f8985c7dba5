import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { RowGroup } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { LeadPicker } from '@/components/leads/LeadPicker';
import { ListRow } from '@/components/ListRow';
import { PickerModal } from '@/components/PickerModal';
import { formatPhone } from '@/lib/phone';
import { useLead } from '@/queries/leads';

interface OfferClientFieldProps {
  leadId: string | undefined;
  onChange: (leadId: string) => void;
}

/** Names the lead whose deal will carry the split. */
export function OfferClientField({ leadId, onChange }: OfferClientFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const { data: lead } = useLead(leadId);
  return (
    <>
      <RowGroup>
        <ListRow
          title={lead ? lead.name : t('offer.chooseClient')}
          titleColor={lead ? 'primary' : 'brand'}
          subtitle={lead && formatPhone(lead.phone)}
          leading={lead ? <Avatar name={lead.name} /> : <IconTile icon={UserPlus} tone="info" />}
          onPress={() => setIsPicking(true)}
        />
      </RowGroup>
      <AppText variant="caption" color="secondary">
        {t('offer.clientHint')}
      </AppText>
      {isPicking && (
        <PickerModal title={t('offer.chooseClient')} onClose={() => setIsPicking(false)}>
          <LeadPicker
            selectedLeadId={leadId}
            onSelect={(selectedLeadId) => {
              setIsPicking(false);
              onChange(selectedLeadId);
            }}
          />
        </PickerModal>
      )}
    </>
  );
}
