// This import comes first, as it must run before any schema is made.
import './zodWithoutEval';
import './styles/index.css';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';

import type { Connection } from './api/connection';
import { ConsoleApp } from './ConsoleApp';
import { preferredLanguage, setLanguage } from './i18n/language';

/** With no connection a call fails at once and says so, where by default it would wait unseen. */
const failFast = { networkMode: 'always', retry: false } as const;

export function showConsole(connect: () => Promise<Connection>): void {
  setLanguage(preferredLanguage());
  const queryClient = new QueryClient({
    defaultOptions: { queries: failFast, mutations: failFast },
  });
  createRoot(document.body.appendChild(document.createElement('div'))).render(
    <QueryClientProvider client={queryClient}>
      <ConsoleApp connect={connect} />
    </QueryClientProvider>,
  );
}
