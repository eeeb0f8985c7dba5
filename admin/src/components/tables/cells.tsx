import { Box } from '@mantine/core';
import type { MemberReference, ProjectReference } from '@moftah/api-client';
import type { ReactElement } from 'react';

import { MEMBER_TYPE_LABELS } from '../../lib/labels';
import { Thumbnail } from '../Thumbnail';
import { RecordCell } from './RecordCell';

export function MemberCell({ member }: { member: MemberReference }): ReactElement {
  return (
    <Box miw={112}>
      <RecordCell
        title={member.fullName}
        caption={member.firmName ?? MEMBER_TYPE_LABELS[member.type].text}
        path={`/members/${member.id}`}
      />
    </Box>
  );
}

interface ProjectCellProps {
  project: ProjectReference;
  caption?: string;
  isPrimary?: boolean;
}

export function ProjectCell({
  project,
  caption = project.city,
  isPrimary,
}: ProjectCellProps): ReactElement {
  return (
    <RecordCell
      isPrimary={isPrimary}
      title={project.name}
      caption={caption}
      path={`/projects/${project.id}`}
      image={<Thumbnail url={project.thumbnailUrl} />}
    />
  );
}
