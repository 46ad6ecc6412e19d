import type { ReactElement } from 'react';

export type ChipTone = 'plain' | 'good' | 'attention' | 'bad';

export function Chip({ text, tone = 'plain' }: { text: string; tone?: ChipTone }): ReactElement {
  return <span className={`chip chip-${tone}`}>{text}</span>;
}
