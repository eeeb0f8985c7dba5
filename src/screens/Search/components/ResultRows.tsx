import type { ProjectSummary, UnitSummary } from '@moftah/api-client';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { LeadRow } from '@/components/leads/LeadRow';
import { ListRow } from '@/components/ListRow';
import { Thumbnail } from '@/components/Photo';
import type { ListedLead } from '@/lib/leads';
import { formatCompactEgp } from '@/lib/numbers';
import { isolateLeftToRight, joinParts } from '@/lib/text';
import { formatUnitLayout } from '@/lib/units';

const THUMBNAIL_SIZE = 44;

export function LeadResult({ lead }: { lead: ListedLead }): ReactNode {
  const navigation = useNavigation();
  return (
    <LeadRow lead={lead} onPress={() => navigation.navigate('LeadDetail', { leadId: lead.id })} />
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
