import type { OfferRequest } from '@moftah/api-client';
import type { PropsWithChildren, ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { isolateDirection } from '@/lib/text';
import { globalStyles } from '@/theme';

import { MemberLine } from './MemberLine';

/** A request and its message. children holds its actions. */
export function RequestCard({
  request,
  children,
}: PropsWithChildren<{ request: OfferRequest }>): ReactNode {
  return (
    <Card style={globalStyles.stack}>
      <MemberLine member={request.requester} timestamp={request.createdAt} />
      {request.message && <AppText color="onTint">{isolateDirection(request.message)}</AppText>}
      {children}
    </Card>
  );
}
