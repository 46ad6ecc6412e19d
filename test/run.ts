// `npm test`: starts the back end, runs Jest with this command's arguments, then checks that
// firestore.indexes.json serves every query that ran.
import { mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { PROJECT_ID } from '../dev/addresses';
import { runScript, stopOnExit } from '../dev/backend/cleanUp';
import { startProgram } from '../dev/backend/program';
import { ensureBackend } from '../dev/backend/start';
import indexFile from '../firestore.indexes.json';
import { indexesUsedIn, isServedBy } from './support/indexes';

async function missingIndexes(projectIds: string[]) {
  const missing = new Set<string>();
  for (const projectId of projectIds) {
    for (const index of await indexesUsedIn(projectId)) {
      if (!isServedBy(indexFile, index)) missing.add(JSON.stringify(index));
    }
  }
  return [...missing];
}

runScript(async () => {
  await ensureBackend();

  const folder = mkdtempSync(join(tmpdir(), 'miftah-test-'));
  stopOnExit(() => rm(folder, { recursive: true }));
  const projectList = join(folder, 'projects');
  writeFileSync(projectList, `${PROJECT_ID}\n`);

  const jest = startProgram('jest', process.argv.slice(2), {
    stdio: 'inherit',
    env: { MIFTAH_TEST_PROJECTS: projectList },
  });
  const [exitCode] = await jest.exited;

  const missing = await missingIndexes(readFileSync(projectList, 'utf8').trim().split('\n'));
  if (missing.length > 0) throw new Error(`firestore.indexes.json lacks:\n${missing.join('\n')}`);
  return exitCode ?? 1;
});
