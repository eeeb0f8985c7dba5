import { Avatar } from '@mantine/core';
import { Building2 } from 'lucide-react';
import type { ReactElement } from 'react';

export function Thumbnail({ url }: { url: string | null }): ReactElement {
  return (
    <Avatar
      src={url}
      alt=""
      radius="md"
      size={40}
      color="blue"
      bg="gray.1"
      imageProps={{ loading: 'lazy' }}
    >
      <Building2 size={18} />
    </Avatar>
  );
}
