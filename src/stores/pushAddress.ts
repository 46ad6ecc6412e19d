// Gives up this phone's push address when a session ends. Android needs a connection for that, so
// the phone remembers the task until it is done.
import { reportProblem } from '../reportProblem';
import type { Services } from '../services';

const UNFINISHED_KEY = 'pushAddressToGiveUp';

export async function giveUpPushAddress(services: Services): Promise<void> {
  await services.storage.setItem(UNFINISHED_KEY, 'true');
  await finishGivingUpPushAddress(services);
}

/** Does nothing unless the task is unfinished, and never rejects. */
export async function finishGivingUpPushAddress({ storage, push }: Services): Promise<void> {
  try {
    if ((await storage.getItem(UNFINISHED_KEY)) === null) return;
    await push.unregister();
    await storage.removeItem(UNFINISHED_KEY);
  } catch (error) {
    reportProblem('giving up the push address', error);
  }
}
