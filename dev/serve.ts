import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { LOOPBACK } from './addresses';

export interface Served {
  url: string;
  close(): Promise<void>;
}

/** Serves an app on loopback. Port 0 takes any free one. */
export async function serve(app: RequestListener, port: number): Promise<Served> {
  const server = createServer(app).listen(port, LOOPBACK);
  await once(server, 'listening');
  return {
    url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
