// How loudly a push arrives during a run of them. The phone applies this while it is open; the
// server applies it too, because a locked phone runs no app code.
import { MINUTE_MS } from './durations';
import type { Loudness } from './push';

const BURST_WINDOW_MS = MINUTE_MS;
const PUSHES_BEFORE_SUMMARY = 3;

export interface PastPush {
  conversationId: string;
  atMs: number;
  loudness: Loudness;
}

export interface PushPlan {
  loudness: Loudness;
  /** How many pushes the summary stands for, or null when the push shows as itself. */
  summaryCount: number | null;
  /** The history to pass in with the next push. */
  history: PastPush[];
}

export function planPush(
  history: readonly PastPush[],
  conversationId: string,
  burstMode: boolean,
  now: Date,
): PushPlan {
  if (!burstMode) return { loudness: 'alert', summaryCount: null, history: [] };

  const recent = history.filter((push) => now.getTime() - push.atMs < BURST_WINDOW_MS);
  const inBurst = recent.length >= PUSHES_BEFORE_SUMMARY;
  const loudness = inBurst ? loudnessOfSummary(recent) : loudnessOfChat(recent, conversationId);
  return {
    loudness,
    summaryCount: inBurst ? recent.length + 1 : null,
    history: [...recent, { conversationId, atMs: now.getTime(), loudness }],
  };
}

function loudnessOfSummary(recent: PastPush[]): Loudness {
  return recent.some((push) => push.loudness === 'tick') ? 'silent' : 'tick';
}

function loudnessOfChat(recent: PastPush[], conversationId: string): Loudness {
  return recent.some((push) => push.conversationId === conversationId) ? 'silent' : 'alert';
}
