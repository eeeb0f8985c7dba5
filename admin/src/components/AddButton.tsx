import { Button } from '@mantine/core';
import { Plus } from 'lucide-react';
import type { ReactElement } from 'react';

export function AddButton({
  label,
  onClick,
}: {
  label: string;
  onClick: () => void;
}): ReactElement {
  return (
    <Button leftSection={<Plus size={16} />} onClick={() => onClick()}>
      {label}
    </Button>
  );
}
