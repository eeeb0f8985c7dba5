import type { MemberProfile } from '@moftah/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card, RowGroup } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { SectionHeader } from '@/components/SectionHeader';
import { SupportRow } from '@/components/SupportRow';
import { formatMonth } from '@/lib/dates';
import { isolateLeftToRight } from '@/lib/text';
import { globalStyles } from '@/theme';

/** The details that only the network team can change. */
export function VerifiedDetails({ member }: { member: MemberProfile }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('profileDetails.verifiedSection')} />
      <Card style={globalStyles.stack}>
        <DetailRow label={t('membership.fullName')} value={member.fullName} />
        <DetailRow label={t('signIn.email')} value={member.email} />
        <DetailRow label={t('membership.licenseNo')} value={isolateLeftToRight(member.licenseNo)} />
        <DetailRow label={t('membership.type')} value={t(`membership.types.${member.type}`)} />
        <DetailRow label={t('profileDetails.memberSince')} value={formatMonth(member.createdAt)} />
      </Card>
      <AppText variant="caption" color="secondary">
        {t('profileDetails.verifiedHint')}
      </AppText>
      <RowGroup>
        <SupportRow />
      </RowGroup>
    </>
  );
}
