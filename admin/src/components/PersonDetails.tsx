import { Anchor } from '@mantine/core';
import type { AdminApplication, AdminMember } from '@moftah/api-client';
import type { ReactElement, ReactNode } from 'react';

import { LANGUAGE_LABELS, MEMBER_TYPE_LABELS } from '../lib/labels';
import { formatPhone } from '../lib/phone';
import { DetailList } from './DetailList';
import { Panel } from './Panel';

interface PersonDetailsProps {
  person: AdminApplication | AdminMember;
  extraDetails: Record<string, ReactNode>;
}

export function PersonDetails({ person, extraDetails }: PersonDetailsProps): ReactElement {
  return (
    <Panel title="Details">
      <DetailList
        details={{
          Type: MEMBER_TYPE_LABELS[person.type].text,
          Firm: person.firmName,
          'Licence number': person.licenseNo,
          Mobile: <Anchor href={`tel:${person.phone}`}>{formatPhone(person.phone)}</Anchor>,
          Email: person.email,
          Language: LANGUAGE_LABELS[person.language].text,
          ...extraDetails,
        }}
      />
    </Panel>
  );
}
