// Plays FCM and APNs: carries what the development back end pushes to the phone that it is for.
import { waitFor } from '@testing-library/react-native';

import { paths } from '../../../domain/paths';
import type { User } from '../../../domain/user';
import type { Presentation } from '../../../src/services/push';
import { live } from '../liveCompany';
import type { Phone } from './phone';

const toStop: (() => void)[] = [];
afterEach(() => toStop.splice(0).forEach((stop) => stop()));

export async function storedTokens({ tenantId, id }: User) {
  const { docs } = await live.db.collection(paths.devices({ tenantId, userId: id })).get();
  return docs.map((device) => device.get('token'));
}

/** Waits for the phone to register. The list then grows by how the app showed each push. */
export async function routePushes(user: User, phone: Phone) {
  const { token } = phone.push.registration.address;
  await waitFor(async () => expect(await storedTokens(user)).toContain(token));

  const arrived: { body: string; shown: Presentation }[] = [];
  const pushes = live.db.collection('devPushes').where('token', '==', token);
  const stop = pushes.onSnapshot((snapshot) => {
    for (const { doc } of snapshot.docChanges()) {
      arrived.push({ body: doc.get('body'), shown: phone.push.deliver(doc.get('data')) });
    }
  });
  toStop.push(stop);
  return arrived;
}
