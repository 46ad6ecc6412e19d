// The whole back end on this computer: emulators, stand-ins, the demo companies and the desk.
import { BACKEND_PORTS, DESK_URL, LOOPBACK, WEBHOOK_URL } from '../addresses';
import { seedDemo } from '../demo/seed';
import { startDesk } from '../desk/server';
import { startSmtpStandIn } from '../standIns/smtp';
import { startWhatsAppStandIn } from '../standIns/whatsapp';
import { stopOnExit } from './cleanUp';
import { startEmulators } from './emulators';
import { connectAdmin } from './environment';
import { runSweep, warmFunctions, watchFunctions } from './functions';
import { requireFreePorts, requirePrograms } from './prerequisites';

/** Call it inside `runScript`, which stops it. Only the emulators listen on `host`. */
export async function startBackend(host: string = LOOPBACK): Promise<{ exited: Promise<unknown> }> {
  requirePrograms();
  await requireFreePorts(BACKEND_PORTS);

  const builder = await watchFunctions();
  stopOnExit(() => builder.stop());
  const smtp = await startSmtpStandIn(BACKEND_PORTS.smtp);
  stopOnExit(() => smtp.close());
  const whatsapp = await startWhatsAppStandIn({
    port: BACKEND_PORTS.whatsapp,
    webhookUrl: WEBHOOK_URL,
    now: () => new Date(),
  });
  stopOnExit(() => whatsapp.close());
  const emulators = startEmulators(host);
  stopOnExit(() => emulators.stop());
  await emulators.ready;

  const [tenants] = await Promise.all([seedDemo(connectAdmin()), warmFunctions()]);
  await runSweep();
  const desk = await startDesk({ smtp, whatsapp, tenants });
  stopOnExit(() => desk.close());
  return { exited: emulators.exited };
}

/** Uses the back end of a running `npm run dev`, or else starts one. */
export async function ensureBackend(): Promise<void> {
  const running = await fetch(`${DESK_URL}/api/demo`).catch(() => null);
  if (!running?.ok) await startBackend();
}
