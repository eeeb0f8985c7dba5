import { ActionIcon, Menu } from '@mantine/core';
import { Ellipsis, type LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';

export interface MenuAction {
  label: string;
  icon: LucideIcon;
  onClick: () => void;
  isDestructive?: boolean;
  isHidden?: boolean;
}

interface ActionMenuProps {
  recordName: string;
  actions: MenuAction[];
}

export function ActionMenu({ recordName, actions }: ActionMenuProps): ReactElement | null {
  const visibleActions = actions.filter(({ isHidden }) => !isHidden);
  if (visibleActions.length === 0) return null;
  return (
    <Menu position="bottom-end" shadow="md">
      <Menu.Target>
        <ActionIcon
          variant="subtle"
          color="gray"
          size={32}
          aria-label={`Actions for ${recordName}`}
        >
          <Ellipsis size={18} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown miw={180}>
        {visibleActions.map(({ label, icon: Icon, onClick, isDestructive }) => (
          <Menu.Item
            key={label}
            color={isDestructive ? 'red' : undefined}
            leftSection={<Icon size={16} />}
            onClick={onClick}
          >
            {label}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
