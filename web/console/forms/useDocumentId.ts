import { useState } from 'react';

/** A new document keeps one id while its form is open, so that saving twice cannot make two. */
export function useDocumentId(existing: { id: string } | undefined): string {
  const [id] = useState(() => existing?.id ?? crypto.randomUUID());
  return id;
}
