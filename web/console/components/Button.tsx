import type { ReactElement } from 'react';

import { Icon } from './Icon';

export interface ButtonProps {
  label: string;
  /** `icon` shows the icon alone, and keeps the label for screen readers and the tooltip. */
  look?: 'main' | 'plain' | 'quiet' | 'accent' | 'danger' | 'icon';
  icon?: string;
  type?: 'button' | 'submit';
  isBusy?: boolean;
  onClick?: () => unknown;
}

export function Button({
  label,
  look = 'plain',
  icon,
  type = 'button',
  isBusy = false,
  onClick,
}: ButtonProps): ReactElement {
  const hiddenLabel = look === 'icon' ? label : undefined;
  return (
    <button
      type={type}
      className={`button button-${look}`}
      aria-label={hiddenLabel}
      title={hiddenLabel}
      // Not `disabled`, which would take the keyboard's focus away.
      aria-disabled={isBusy}
      onClick={(event) => (isBusy ? event.preventDefault() : onClick?.())}
    >
      {isBusy ? <span className="spinner" /> : icon && <Icon icon={icon} />}
      {!hiddenLabel && label}
    </button>
  );
}
