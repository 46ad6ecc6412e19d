import '@fontsource-variable/readex-pro/index.css';
import '../../../web/palette.css';
import './desk.css';
import './customer/customer.css';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';

import { Desk } from './Desk';

// The desk is on this computer, so it answers whether or not there is a network.
const local = { networkMode: 'always', retry: false } as const;
const queries = new QueryClient({ defaultOptions: { queries: local, mutations: local } });

createRoot(document.getElementById('desk') as HTMLElement).render(
  <QueryClientProvider client={queries}>
    <Desk />
  </QueryClientProvider>,
);
