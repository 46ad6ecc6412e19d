import { collection, doc } from 'firebase/firestore';

import type { Backend } from './backend';

/** A random document id, made on the phone with no request. */
export function newId({ firestore }: Backend): string {
  return doc(collection(firestore, 'ids')).id;
}
