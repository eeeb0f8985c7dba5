import { Badge } from '@mantine/core';
import type { ReactElement } from 'react';

import type { Label } from '../lib/labels';

export function StatusBadge({ text, tone = 'gray' }: Label): ReactElement {
  return (
    <Badge component="span" bg={`${tone}.1`} c={`${tone}.8`}>
      {text}
    </Badge>
  );
}
