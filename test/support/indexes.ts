// The emulator runs any query, while Firestore refuses one that lacks its index. So a test run
// notes each database that it uses, and afterwards asks the emulator which indexes they needed.
import { appendFileSync } from 'node:fs';

export function noteProject(projectId: string) {
  const list = process.env.MIFTAH_TEST_PROJECTS;
  if (list) appendFileSync(list, `${projectId}\n`);
}
