// What can be added to a chat besides typed text.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from './Sheet';
import { SheetRow } from './SheetRow';

const ROWS = [
  { choice: 'camera', icon: 'camera-outline' },
  { choice: 'library', icon: 'image-outline' },
  { choice: 'savedReplies', icon: 'bookmark-outline' },
  { choice: 'templates', icon: 'document-text-outline' },
  { choice: 'note', icon: 'lock-closed-outline' },
] as const;

export type MenuChoice = (typeof ROWS)[number]['choice'];

interface Props {
  offered: Record<MenuChoice, boolean>;
  onChoose: (choice: MenuChoice) => void;
  onClose: () => void;
}

export function ComposerMenu({ offered, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet visible title={t('composer.menu.open')} onClose={onClose}>
      {ROWS.filter(({ choice }) => offered[choice]).map(({ choice, icon }) => (
        <SheetRow
          key={choice}
          icon={icon}
          label={t(`composer.menu.${choice}`)}
          onPress={() => onChoose(choice)}
        />
      ))}
    </Sheet>
  );
}
