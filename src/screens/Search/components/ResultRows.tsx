import type { LeadSummary, ProjectSummary, UnitSummary } from '@moftah/api-client';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { Thumbnail } from '@/components/Photo';
import { formatCompactEgp } from '@/lib/numbers';
import { formatPhone } from '@/lib/phone';
import { isolateLeftToRight, joinParts } from '@/lib/text';
import { formatUnitLayout } from '@/lib/units';

const THUMBNAIL_SIZE = 44;

export function LeadResult({ lead }: { lead: LeadSummary }): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar name={lead.name} />}
      title={lead.name}
      subtitle={formatPhone(lead.phone)}
      onPress={() => navigation.navigate('LeadDetail', { leadId: lead.id })}
    />
  );
}

export function ProjectResult({ project }: { project: ProjectSummary }): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Thumbnail url={project.thumbnailUrl} size={THUMBNAIL_SIZE} />}
      title={project.name}
      subtitle={joinParts([project.developer.name, project.city])}
      onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
    />
  );
}

export function UnitResult({ unit }: { unit: UnitSummary }): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Thumbnail url={unit.thumbnailUrl} size={THUMBNAIL_SIZE} />}
      title={joinParts([isolateLeftToRight(unit.code), unit.projectName])}
      subtitle={joinParts([formatCompactEgp(unit.priceEgp), formatUnitLayout(unit)])}
      onPress={() => navigation.navigate('UnitDetail', { unitId: unit.id })}
    />
  );
}
