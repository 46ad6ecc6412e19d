import { screen, waitFor } from '@testing-library/react-native';

import { parseDocument } from '../../../domain/fields';
import { paths } from '../../../domain/paths';
import { userSchema, type User } from '../../../domain/user';
import { live } from '../liveCompany';
import { tap } from './gestures';

/** Waits until the server holds these fields for the user. */
export function expectStored({ tenantId, id }: User, fields: Partial<User>) {
  const document = live.db.doc(paths.user({ tenantId, userId: id }));
  return waitFor(async () =>
    expect(parseDocument(userSchema, await document.get())).toMatchObject(fields),
  );
}

/** From Home, with nothing unsent. */
export async function signOut() {
  await tap('Settings');
  await tap('Sign out');
  await tap('Sign out');
  await screen.findByLabelText('Work email');
}
