// The phone's connection to the emulators, through relays on loopback that a test can break.
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Server, type Socket } from 'node:net';

import { BACKEND_PORTS, LOOPBACK } from '../../../dev/addresses';

/** `silent` swallows everything. `oneWay` lets requests through, and loses their answers. */
type LinkState = 'open' | 'cut' | 'silent' | 'oneWay';

export async function openLink(ports = BACKEND_PORTS) {
  const servers: Server[] = [];
  const sockets = new Set<Socket>();
  let state: LinkState = 'open';

  function forward(from: Socket, to: Socket, passesIn: LinkState[]) {
    sockets.add(from);
    from.on('data', (bytes) => passesIn.includes(state) && to.write(bytes));
    from.on('error', () => to.destroy());
    from.on('close', () => {
      sockets.delete(from);
      if (passesIn.includes(state)) to.end();
    });
  }

  async function relayTo(port: number) {
    const server = createServer({ noDelay: true }, (phone) => {
      if (state === 'cut') return phone.destroy();
      const emulator = connect({ port, host: LOOPBACK, noDelay: true });
      forward(phone, emulator, ['open', 'oneWay']);
      forward(emulator, phone, ['open']);
    }).listen(0, LOOPBACK);
    servers.push(server);
    await once(server, 'listening');
    return (server.address() as AddressInfo).port;
  }

  const dropConnections = () => sockets.forEach((socket) => socket.destroy());

  return {
    ports: {
      auth: await relayTo(ports.auth),
      firestore: await relayTo(ports.firestore),
      functions: await relayTo(ports.functions),
    },
    set(next: LinkState) {
      // A connection that has lost bytes cannot carry on.
      if (next === 'cut' || state !== 'open') dropConnections();
      state = next;
    },
    /** Runs `action` with the link cut, so that nothing waits on it or slips through. */
    async whileCut(action: () => Promise<unknown>) {
      const before = state;
      this.set('cut');
      await action();
      this.set(before);
    },
    close() {
      dropConnections();
      servers.forEach((server) => server.close());
    },
  };
}
