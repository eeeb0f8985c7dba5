import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from './BottomSheet';
import { RowGroup } from './Card';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

interface MenuAction {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress: () => void;
}

interface OverflowMenuProps {
  title: string;
  /** A `false` entry is an action that does not apply. */
  actions: (MenuAction | false)[];
}

/** A header button that opens a sheet of secondary actions. */
export function OverflowMenu({ title, actions }: OverflowMenuProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const availableActions = actions.filter((action) => action !== false);
  if (availableActions.length === 0) return null;

  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.more')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <BottomSheet title={title} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {availableActions.map(({ label, icon, isDestructive, onPress }) => (
              <ListRow
                key={label}
                title={label}
                titleColor={isDestructive ? 'danger' : 'primary'}
                leading={<IconTile icon={icon} tone={isDestructive ? 'danger' : 'neutral'} />}
                onPress={() => {
                  setIsOpen(false);
                  onPress();
                }}
              />
            ))}
          </RowGroup>
        </BottomSheet>
      )}
    </>
  );
}
