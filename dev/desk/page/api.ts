// The page's calls to dev/desk/server.ts.
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { SECOND_MS } from '../../../domain/durations';

async function call(path: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(`/api/${path}`, init);
  if (!response.ok) throw new Error(`The desk answered ${response.status}. See the terminal.`);
  return response;
}

export function post(path: string, body?: Blob): Promise<Response> {
  return call(path, { method: 'POST', body });
}

/** The JSON at a path, asked for again every second. */
export function useLive<Data>(path: string): UseQueryResult<Data> {
  return useQuery({
    queryKey: [path],
    queryFn: async () => (await (await call(path)).json()) as Data,
    refetchInterval: SECOND_MS,
  });
}
