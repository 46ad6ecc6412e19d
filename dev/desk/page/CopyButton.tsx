import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

const LABELS = { idle: 'Copy', pending: 'Copy', success: 'Copied', error: 'Not copied' };

export function CopyButton({ text }: { text: string }): ReactElement {
  const copy = useMutation({ mutationFn: () => navigator.clipboard.writeText(text) });
  const label = LABELS[copy.status];
  return (
    <button
      className="pill"
      aria-label={`${label} ${text}`}
      onClick={() => copy.mutate()}
      onBlur={copy.reset}
    >
      {label}
    </button>
  );
}
