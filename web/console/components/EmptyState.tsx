import type { ReactElement, ReactNode } from 'react';

import { Icon } from './Icon';

interface Props {
  icon: string;
  text: string;
  children?: ReactNode;
}

export function EmptyState({ icon, text, children }: Props): ReactElement {
  return (
    <div className="empty" role="status">
      <Icon icon={icon} />
      <p>{text}</p>
      {children}
    </div>
  );
}
