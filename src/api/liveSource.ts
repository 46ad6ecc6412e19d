// Turns a Firestore query or document into parsed, live data that the rest of the app can watch.
import { FirebaseError } from 'firebase/app';
import {
  doc,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  type DocumentSnapshot,
  type Query,
} from 'firebase/firestore';
import type { z } from 'zod';

import { parseDocument } from '../../domain/fields';
import { reportProblem } from '../reportProblem';
import type { Backend } from './backend';

interface Observer<Data> {
  /**
   * `isLive` is false while Firestore is out of touch with the server. `unreadable` counts the
   * documents that a list leaves out because this version of the app cannot read them.
   */
  onData: (data: Data, isLive: boolean, unreadable: number) => void;
  /** The listener has stopped for good, or its one document cannot be read. */
  onError: (error: Error) => void;
}

export interface LiveSource<Data> {
  /** Names what is watched. Two sources with one key give the same data. */
  key: string;
  /** Returns the function that stops watching. */
  watch: (observer: Observer<Data>) => () => void;
  /** Resolves once watchers have the server's latest. Rejects when it is out of reach. */
  sync: () => Promise<unknown>;
  /** Reads a saved copy back. */
  parse: (saved: unknown) => Data;
}

const WITH_METADATA = { includeMetadataChanges: true };

/** Null for a document that is missing, or that this version cannot read. */
function read<Item>(schema: z.ZodType<Item>, snapshot: DocumentSnapshot): Item | null {
  if (!snapshot.exists()) return null;
  try {
    const fields = snapshot.data({ serverTimestamps: 'estimate' });
    return parseDocument(schema, { id: snapshot.id, data: () => fields });
  } catch (error) {
    reportProblem(`reading ${snapshot.ref.path}`, error);
    return null;
  }
}

/** An item keeps its identity until its document changes, so a memoised row is not drawn again. */
export function querySource<Item>(
  key: string,
  query: Query,
  schema: z.ZodType<Item>,
): LiveSource<Item[]> {
  function watch({ onData, onError }: Observer<Item[]>): () => void {
    const itemsById = new Map<string, Item | null>();
    let items: Item[] | undefined;
    return onSnapshot(
      query,
      WITH_METADATA,
      (snapshot) => {
        const changes = snapshot.docChanges();
        for (const change of changes) {
          if (change.type === 'removed') itemsById.delete(change.doc.id);
          else itemsById.set(change.doc.id, read(schema, change.doc));
        }
        // Until the server has answered, Firestore offers only what it happens to hold.
        if (items === undefined && snapshot.metadata.fromCache) return;
        if (items === undefined || changes.length > 0) {
          items = snapshot.docs
            .map(({ id }) => itemsById.get(id) ?? null)
            .filter((item) => item !== null);
        }
        onData(items, !snapshot.metadata.fromCache, snapshot.size - items.length);
      },
      onError,
    );
  }
  return {
    key,
    watch,
    sync: () => getDocsFromServer(query),
    parse: (saved) => schema.array().parse(saved),
  };
}

/** Gives null when the server says that there is no such document. */
export function documentSource<Item>(
  backend: Backend,
  path: string,
  schema: z.ZodType<Item>,
): LiveSource<Item | null> {
  const reference = doc(backend.firestore, path);
  function watch({ onData, onError }: Observer<Item | null>): () => void {
    return onSnapshot(
      reference,
      WITH_METADATA,
      (snapshot) => {
        // Offline, "missing" means only that Firestore has not seen it.
        if (snapshot.metadata.fromCache && !snapshot.exists()) return;
        const item = read(schema, snapshot);
        if (item === null && snapshot.exists()) onError(new Error(`${path} cannot be read.`));
        else onData(item, !snapshot.metadata.fromCache, 0);
      },
      onError,
    );
  }
  return {
    key: path,
    watch,
    sync: () => getDocFromServer(reference),
    parse: (saved) => schema.nullable().parse(saved),
  };
}

/** The security rules refused the read or write. */
export function isRefusal(error: unknown): boolean {
  return error instanceof FirebaseError && error.code === 'permission-denied';
}
