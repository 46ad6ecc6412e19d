// A button that opens a dialog. The dialog exists only while it is open, so it always starts fresh.
import { createContext, use, useState, type ReactElement } from 'react';

import { Button, type ButtonProps } from './Button';

const CloseContext = createContext(() => {});

export function useCloseDialog(): () => void {
  return use(CloseContext);
}

interface Props extends Pick<ButtonProps, 'label' | 'look' | 'icon'> {
  opens: ReactElement;
}

export function DialogButton({ opens, ...button }: Props): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button {...button} onClick={() => setOpen(true)} />
      {isOpen && <CloseContext value={() => setOpen(false)}>{opens}</CloseContext>}
    </>
  );
}
