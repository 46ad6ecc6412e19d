// The browser's own modal dialog, which traps focus and gives it back. Only `onClose` closes it.
import { closeOutline } from 'ionicons/icons';
import {
  useId,
  useLayoutEffect,
  useRef,
  type KeyboardEvent,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';

interface Props {
  title: string;
  look: 'sheet' | 'question';
  onClose: () => void;
  children: ReactNode;
}

export function Dialog({ title, look, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const titleId = useId();
  const ref = useRef<HTMLDialogElement>(null);

  useLayoutEffect(() => {
    const dialog = ref.current;
    // Otherwise Android's back button would close it, with whatever was typed.
    dialog?.setAttribute('closedby', 'none');
    dialog?.showModal();
    dialog?.querySelector('input')?.focus();
    return () => dialog?.close();
  }, []);

  function closeOnEscape(event: KeyboardEvent): void {
    if (event.key !== 'Escape') return;
    event.preventDefault();
    onClose();
  }

  return (
    <dialog
      ref={ref}
      className={`dialog dialog-${look}`}
      role={look === 'question' ? 'alertdialog' : undefined}
      aria-labelledby={titleId}

      onKeyDown={closeOnEscape}
    >
      <div className="dialog-head">
        <h2 id={titleId}>{title}</h2>
        {look === 'sheet' && (
          <Button look="icon" icon={closeOutline} label={t('common.close')} onClick={onClose} />
        )}
      </div>
      {children}
    </dialog>
  );
}
