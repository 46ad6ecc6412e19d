// The company's saved replies and WhatsApp templates.
import { collection, limit, query, where } from 'firebase/firestore';

import { savedReplySchema, type SavedReply } from '../../domain/company';
import { paths } from '../../domain/paths';
import { templateSchema, type Template } from '../../domain/template';
import type { Backend } from './backend';
import { querySource, type LiveSource } from './liveSource';

const MOST_LISTED = 500;

export function savedRepliesSource(backend: Backend, tenantId: string): LiveSource<SavedReply[]> {
  const path = paths.savedReplies(tenantId);
  const all = query(collection(backend.firestore, path), limit(MOST_LISTED));
  return querySource(path, all, savedReplySchema);
}

export function templatesSource(backend: Backend, tenantId: string): LiveSource<Template[]> {
  const path = paths.templates(tenantId);
  const approved = query(
    collection(backend.firestore, path),
    where('status', '==', 'approved'),
    limit(MOST_LISTED),
  );
  return querySource(path, approved, templateSchema);
}
