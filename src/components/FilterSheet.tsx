// Narrows the inbox to one label or one location, or widens it to all of them again.
import type { ReactElement } from 'react';

import { Dot } from './Dot';
import { Sheet } from './Sheet';
import { SheetRow } from './SheetRow';

interface Props {
  visible: boolean;
  title: string;
  /** Names the choice that narrows nothing, whose id is null. */
  anyName: string;
  options: { id: string; name: string; colour?: string }[];
  chosenId: string | null;
  onChoose: (id: string | null) => void;
  onClose: () => void;
}

export function FilterSheet({
  anyName,
  options,
  chosenId,
  onChoose,
  ...sheetProps
}: Props): ReactElement {
  function choose(id: string | null): void {
    onChoose(id);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <SheetRow label={anyName} selected={chosenId === null} onPress={() => choose(null)} />
      {options.map(({ id, name, colour }) => (
        <SheetRow
          key={id}
          label={name}
          leading={colour !== undefined && <Dot color={colour} />}
          selected={id === chosenId}
          onPress={() => choose(id)}
        />
      ))}
    </Sheet>
  );
}
