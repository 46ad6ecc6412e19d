// Neither Apple's nor Google's push service has an emulator, so in development a push is stored.
import type { Firestore } from 'firebase-admin/firestore';

import type { PushSender } from '../../functions/src/push/sender';

export const PUSHES_COLLECTION = 'devPushes';

export function createPushStandIn(db: Firestore): PushSender {
  return {
    async send({ token }, push) {
      await db.collection(PUSHES_COLLECTION).add({ ...push, token, sentAt: new Date() });
      return 'sent';
    },
  };
}
