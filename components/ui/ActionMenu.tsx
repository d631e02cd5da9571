import { type ReactElement, useState } from 'react';

import type { IconName } from '@/types/icons';

import { Column } from './Flex';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { runAfterSheetCloses } from './SheetFrame';

export interface MenuAction {
  icon: IconName;
  label: string;
  description?: string;
  onPress(): void;
  isDestructive?: boolean;
  /** Disables the action and says why. */
  disabledReason?: string | false;
}

interface ActionMenuProps {
  title: string;
  subtitle?: string;
  /** Pass `condition && action` for one that may be absent. */
  actions: (MenuAction | false | null | undefined)[];
}

export function ActionSheet({
  title,
  subtitle,
  actions,
  onClose,
}: ActionMenuProps & { onClose(): void }): ReactElement {
  const runAction = (action: MenuAction) => {
    onClose();
    runAfterSheetCloses(action.onPress);
  };
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <Column gap="none">
        {actions
          .filter((action) => !!action)
          .map((action) => {
            const tone = action.disabledReason ? 'neutral' : action.isDestructive ? 'danger' : undefined;
            return (
              <ListRow
                key={action.label}
                leading={<IconTile icon={action.icon} tone={tone} />}
                title={action.label}
                titleTone={tone}
                subtitle={action.disabledReason || action.description}
                subtitleLineCount={2}
                trailing={null}
                onPress={action.disabledReason ? undefined : () => runAction(action)}
              />
            );
          })}
      </Column>
    </Sheet>
  );
}

/** The header's "…" button with its sheet. It renders nothing if the role has no action. */
export function ActionMenu(props: ActionMenuProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  if (!props.actions.some(Boolean)) return null;
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More actions" onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
