// WhatsApp on a bad day: the stand-in, with seeded faults in its sends.
import { startWhatsAppStandIn } from '../../../dev/standIns/whatsapp';
import { diceFor } from '../dice';
import type { Stage } from './stage';

const SEND_FAULTS = [
  { name: 'sends rate-limited', kind: 'refuse', code: 130429 },
  { name: 'sends met by an outage', kind: 'refuse', code: 131016 },
  { name: 'sends refused for good', kind: 'refuse', code: 131026 },
  { name: 'sends failed after a 200', kind: 'fail_later', code: 131026 },
  { name: 'sends accepted and never answered', kind: 'hang' },
] as const;

const MOST_SENDS_A_CHAT = 50;

export async function startMeta(stage: Stage) {
  const { seed, chats, faultRate } = stage.plan;
  const dice = diceFor(seed, 'sends');
  const planned = Array.from({ length: chats * MOST_SENDS_A_CHAT }, () =>
    dice.chance(faultRate) ? dice.pick(SEND_FAULTS) : null,
  );

  // The run posts every webhook itself, so the stand-in needs no address for them.
  const standIn = await startWhatsAppStandIn({ port: 0, webhookUrl: '', now: () => new Date() });
  standIn.receipts.setMode('hold');
  standIn.faults.sends.push(...planned);

  return {
    ...standIn,
    countFaults() {
      const met = planned.slice(0, planned.length - standIn.faults.sends.length);
      met.filter(Boolean).forEach(({ name }) => stage.count(name));
    },
  };
}

export type Meta = Awaited<ReturnType<typeof startMeta>>;
