// The emulator runs any query, while Firestore refuses one that lacks its index. So a test run
// notes each database that it uses, and afterwards asks the emulator which indexes they needed.
import { appendFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';

import { BACKEND_PORTS, LOOPBACK } from '../../dev/addresses';

interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: { fieldPath: string; order?: string; arrayConfig?: string }[];
}

interface IndexFile {
  indexes: Index[];
  fieldOverrides: { collectionGroup: string; fieldPath: string; indexes: object[] }[];
}

export function noteProject(projectId: string) {
  const list = process.env.MIFTAH_TEST_PROJECTS;
  if (list) appendFileSync(list, `${projectId}\n`);
}

export async function indexesUsedIn(projectId: string): Promise<Index[]> {
  const project = `http://${LOOPBACK}:${BACKEND_PORTS.firestore}/emulator/v1/projects/${projectId}`;
  const response = await fetch(
    `${project}:indexUsage?database=projects/${projectId}/databases/(default)`,
  );
  if (!response.ok) throw new Error(`The emulator gave no index report for ${projectId}.`);
  const { reports = [] } = await response.json();
  return reports.map(({ index }) => ({
    collectionGroup: index.name.split('/').at(-3),
    queryScope: index.queryScope,
    fields: index.fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
  }));
}

export function isServedBy(file: IndexFile, needed: Index) {
  const { collectionGroup, queryScope, fields } = needed;
  if (fields.length === 0) return true;
  if (fields.length > 1) return file.indexes.some((index) => isDeepStrictEqual(index, needed));

  // Firestore indexes each single field within a collection, unless an override says otherwise.
  const { fieldPath, ...mode } = fields[0];
  const override = file.fieldOverrides.find(
    (field) => field.collectionGroup === collectionGroup && field.fieldPath === fieldPath,
  );
  if (!override) return queryScope === 'COLLECTION';
  return override.indexes.some((index) => isDeepStrictEqual(index, { ...mode, queryScope }));
}
