// What each way for a call to WhatsApp to fail means for a salesperson and for an administrator.
import type { Failure } from '../../../domain/message';
import type { WhatsAppNumber } from './numbers';

type ProblemReason = NonNullable<WhatsAppNumber['problem']>['reason'];

/** Meta's error code; or the request never left; or it left, and no answer came. */
export type Fault = number | 'unreached' | 'unanswered';

export class WhatsAppError extends Error {
  constructor(readonly fault: Fault) {
    super(`The call to WhatsApp failed: ${fault}.`);
  }
}

/** For `catch`: a failed call becomes a value, and any other error carries on. */
export function asWhatsAppError(error: unknown): WhatsAppError {
  if (error instanceof WhatsAppError) return error;
  throw error;
}

const PERMISSION_RANGE = Array.from({ length: 100 }, (_, index) => 200 + index);

const PROBLEMS: [ProblemReason, Fault[]][] = [
  ['token', [0, 190]],
  ['permission', [3, 10, 131005, ...PERMISSION_RANGE]],
  ['blocked', [368, 131031]],
  ['payment', [131042]],
  ['limit', [131048, 131064]],
  ['not_registered', [33, 131045, 133010]],
];

const RATE_LIMITS = [4, 429, 80007, 130429, 131056];
const OUTAGES = [2, 131016, 131057, 133004];
const UNEXPLAINED: Fault[] = [1, 131000];
const RETRIES_WHEN_UNEXPLAINED = 2;

const FAILURES: [Failure, Fault[]][] = [
  ['whatsapp_busy', ['unreached', ...RATE_LIMITS, ...OUTAGES, ...UNEXPLAINED]],
  ['maybe_sent', ['unanswered']],
  ['window_closed', [131047]],
  ['unreachable', [130472, 130497, 131021, 131026, 131062]],
  ['opted_out', [131050]],
  ['marketing_limit', [131049]],
  ['template_refused', [131063, 132000, 132001, 132005, 132007, 132012, 132015, 132016, 132018]],
  ['media_refused', [131053]],
];

/** Null unless it takes an administrator to put it right. */
export function problemOf(fault: Fault): ProblemReason | null {
  return PROBLEMS.find(([, faults]) => faults.includes(fault))?.[0] ?? null;
}

export function failureOf(fault: Fault): Failure {
  if (problemOf(fault)) return 'channel_down';
  return FAILURES.find(([, faults]) => faults.includes(fault))?.[0] ?? 'refused';
}

/** Whether a send is tried again after this fault, given how often it has been already. */
export function deservesRetry(fault: Fault, retries: number): boolean {
  if (UNEXPLAINED.includes(fault)) return retries < RETRIES_WHEN_UNEXPLAINED;
  return failureOf(fault) === 'whatsapp_busy';
}
