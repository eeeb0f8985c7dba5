import type { ProjectSummary } from '@moftah/api-client';

import type { Label } from '../../lib/labels';

export const HOT_LAUNCH_LABEL: Label = { text: 'Hot launch', tone: 'yellow' };

export function formatLocation({ district, city }: ProjectSummary): string {
  return district ? `${district}, ${city}` : city;
}
