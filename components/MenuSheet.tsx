// A sheet of actions. Choosing one closes the sheet.
import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from './ListRow';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';
import { SheetContent } from './SheetContent';

export type MenuAction = Pick<
  ListRowProps,
  'label' | 'caption' | 'icon' | 'isDestructive' | 'disabled' | 'onPress'
>;

interface MenuSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** `false` entries are skipped, so that an action can be conditional. */
  actions: (MenuAction | false)[];
}

export function MenuSheet({ isOpen, onClose, actions, ...headerProps }: MenuSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetContent {...headerProps}>
        <RowGroup>
          {actions
            .filter((action) => action !== false)
            .map((action) => (
              <ListRow
                key={action.label}
                {...action}
                trailing={null}
                onPress={() => {
                  onClose();
                  action.onPress();
                }}
              />
            ))}
        </RowGroup>
      </SheetContent>
    </Sheet>
  );
}
