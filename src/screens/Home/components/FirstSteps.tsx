import type { MemberMilestones } from '@moftah/api-client';
import { useNavigation } from '@react-navigation/native';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';

export function FirstSteps({ milestones }: { milestones: MemberMilestones }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const steps = [
    {
      name: 'lead',
      icon: UserPlus,
      isDone: milestones.hasLead,
      onPress: () => navigation.navigate('NewLead'),
    },
    {
      name: 'cil',
      icon: ShieldCheck,
      isDone: milestones.hasCil,
      onPress: () => navigation.navigate('Tabs', { screen: 'Leads', params: { filter: 'all' } }),
    },
    {
      name: 'quote',
      icon: FileText,
      isDone: milestones.hasQuote,
      onPress: () => navigation.navigate('CreateQuote', {}),
    },
    {
      name: 'deal',
      icon: BriefcaseBusiness,
      isDone: milestones.hasDeal,
      onPress: () => navigation.navigate('StartDeal', {}),
    },
  ] as const;

  return (
    <>
      <SectionHeader title={t('home.firstSteps.title')} />
      <RowGroup>
        {steps.map(({ name, icon, isDone, onPress }) =>
          isDone ? (
            <ListRow
              key={name}
              leading={<IconTile icon={Check} tone="success" />}
              title={t(`home.firstSteps.${name}.done`)}
              titleColor="secondary"
            />
          ) : (
            <ListRow
              key={name}
              leading={<IconTile icon={icon} tone="info" />}
              title={t(`home.firstSteps.${name}.title`)}
              subtitle={t(`home.firstSteps.${name}.description`)}
              onPress={onPress}
            />
          ),
        )}
      </RowGroup>
    </>
  );
}
