import type { ReactNode } from 'react';

import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { formatPhone } from '@/lib/phone';

interface ClientRowProps {
  name: string;
  phone: string | null;
  trailing?: ReactNode;
  onPress?: () => void;
}

/** The client of a CIL, deal or visit, inside a RowGroup. */
export function ClientRow({ name, phone, ...rowProps }: ClientRowProps): ReactNode {
  return (
    <ListRow
      title={name}
      subtitle={phone && formatPhone(phone)}
      leading={<Avatar name={name} />}
      {...rowProps}
    />
  );
}
