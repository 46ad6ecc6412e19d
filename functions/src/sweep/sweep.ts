// All timed work, once a minute. Runs may overlap, so every step is safe to repeat.
import { resumeDeliveries } from '../delivery/deliver';
import { endTimedAway } from '../push/away';
import { reactivateQuietLeads } from '../reactivation/reactivate';
import { runAll } from '../runAll';
import type { Server } from '../server';
import { resumeCopies } from '../whatsapp/mediaCopies';
import { closeQuietChats, flagOverdueChats, resumeAgentTurns } from './chatTimers';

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
