import type { ReactNode } from 'react';

import { Chip, ChipRow } from '@/components/Chip';
import { flattenPages } from '@/lib/paging';
import { useCils } from '@/queries/cils';
import { useLeadTimeline } from '@/queries/leadTimeline';

interface LeadProjectChipsProps {
  leadId: string;
  searchText: string;
  onChange: (searchText: string) => void;
}

/** The projects of a lead's quotes, visits, deals and CILs, each of which fills in a search. */
export function LeadProjectChips({
  leadId,
  searchText,
  onChange,
}: LeadProjectChipsProps): ReactNode {
  const entries = flattenPages(useLeadTimeline(leadId).data);
  const cils = flattenPages(useCils({ leadId }).data);
  const projectNames = new Set([
    ...entries.flatMap((entry) => ('projectName' in entry ? entry.projectName : [])),
    ...cils.map((cil) => cil.project.name),
  ]);
  if (projectNames.size === 0) return null;

  return (
    <ChipRow>
      {[...projectNames].map((name) => (
        <Chip
          key={name}
          label={name}
          isSelected={name === searchText}
          onPress={() => onChange(name === searchText ? '' : name)}
        />
      ))}
    </ChipRow>
  );
}
