import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/Card';
import { ClientRow } from '@/components/leads/ClientRow';
import { ListRow } from '@/components/ListRow';
import { Thumbnail } from '@/components/Photo';
import { formatArea } from '@/lib/numbers';
import { joinParts } from '@/lib/text';
import { formatUnitTitle } from '@/lib/units';
import { useLead } from '@/queries/leads';

import type { DealDraft } from '../hooks/useDealDraft';

/** The chosen unit and client. Pressing one returns to its step. */
export function DealSelection({ draft }: { draft: DealDraft }): ReactNode {
  const { t } = useTranslation();
  const { data: unit } = draft.unitQuery;
  const { data: lead } = useLead(draft.leadId);
  const changeLabel = (
    <AppText variant="caption" weight="semibold" color="brand">
      {t('common.change')}
    </AppText>
  );

  return (
    <RowGroup>
      {unit && (
        <ListRow
          title={formatUnitTitle(unit)}
          subtitle={joinParts([unit.city, formatArea(unit.areaM2)])}
          leading={<Thumbnail url={unit.thumbnailUrl} size={44} />}
          trailing={changeLabel}
          onPress={() => draft.wizard.goToStep('unit')}
        />
      )}
      {lead && (
        <ClientRow
          name={lead.name}
          phone={lead.phone}
          trailing={changeLabel}
          onPress={() => draft.wizard.goToStep('client')}
        />
      )}
    </RowGroup>
  );
}
