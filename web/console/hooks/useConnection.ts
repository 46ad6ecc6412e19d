import { createContext, use } from 'react';

import type { Connection } from '../api/connection';

export const ConnectionContext = createContext<Connection | null>(null);

export function useConnection(): Connection {
  const connection = use(ConnectionContext);
  if (!connection) throw new Error('The console is not connected yet.');
  return connection;
}
