// What the administrator has set up: the company, its locations and its labels.
import { collection, limit, orderBy, query } from 'firebase/firestore';
import type { z } from 'zod';

import {
  labelSchema,
  locationSchema,
  tenantSchema,
  type Label,
  type Location,
  type Tenant,
} from '../../domain/company';
import { paths } from '../../domain/paths';
import type { Backend } from './backend';
import { documentSource, querySource, type LiveSource } from './liveSource';

const MOST_LISTED = 200;

function listSource<Item>(
  backend: Backend,
  path: string,
  schema: z.ZodType<Item>,
): LiveSource<Item[]> {
  return querySource(
    path,
    query(collection(backend.firestore, path), orderBy('name'), limit(MOST_LISTED)),
    schema,
  );
}

export function tenantSource(backend: Backend, tenantId: string): LiveSource<Tenant | null> {
  return documentSource(backend, paths.tenant(tenantId), tenantSchema);
}

export function locationsSource(backend: Backend, tenantId: string): LiveSource<Location[]> {
  return listSource(backend, paths.locations(tenantId), locationSchema);
}

export function labelsSource(backend: Backend, tenantId: string): LiveSource<Label[]> {
  return listSource(backend, paths.labels(tenantId), labelSchema);
}
