import { Avatar } from '@mantine/core';
import type { ReactElement } from 'react';

export function PersonAvatar({ name }: { name: string }): ReactElement {
  return (
    <Avatar
      aria-hidden
      name={name}
      size={34}
      color="initials"
      allowedInitialsColors={['blue', 'green', 'grape', 'yellow']}
    />
  );
}
