// The development entry: the production console, connected to the emulators.
import { connectAuthEmulator } from 'firebase/auth';
import { connectFunctionsEmulator } from 'firebase/functions';

import { connect } from '../../web/console/api/connection';
import { showConsole } from '../../web/console/showConsole';
import { BACKEND_PORTS, LOOPBACK } from '../addresses';

showConsole(async () => {
  const connection = await connect();
  connectAuthEmulator(connection.auth, `http://${LOOPBACK}:${BACKEND_PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFunctionsEmulator(connection.functions, location.hostname, BACKEND_PORTS.functions);
  return connection;
});
