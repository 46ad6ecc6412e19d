// All timed work, once a minute. Runs may overlap, so every step is safe to repeat.
import { closeQuietChats, flagOverdueChats, resumeAgentTurns } from './conversations/timers';
import { resumeDeliveries } from './delivery/deliver';
import { resumeCopies } from './media/copy';
import { endTimedAway } from './push/away';
import { reactivateQuietLeads } from './reactivation/reactivate';
import { runAll } from './runAll';
import type { Server } from './server';

export async function sweep(server: Server): Promise<void> {
  await runAll([
    closeQuietChats(server),
    flagOverdueChats(server),
    endTimedAway(server),
    reactivateQuietLeads(server),
    resumeAgentTurns(server),
    resumeDeliveries(server),
    resumeCopies(server),
  ]);
}
