// A company behind the real HTTP shells, and the judgement of each answer that they give.
import { deleteApp } from 'firebase-admin/app';
import { randomUUID } from 'node:crypto';

import { BACKEND_PORTS, LOOPBACK } from '../../../dev/addresses';
import { serve } from '../../../dev/serve';
import { DEV_SETTINGS } from '../../../dev/settings';
import { startWhatsAppStandIn } from '../../../dev/standIns/whatsapp';
import { MINUTE_MS } from '../../../domain/durations';
import { shorten } from '../../../domain/text';
import type { User } from '../../../domain/user';
import { administer } from '../../../functions/src/admin/administer';
import { createWhatsAppApi } from '../../../functions/src/whatsapp/api';
import { NOW } from '../../support/builders';
import { seedCompany } from '../../support/company';
import { hostFunctions, idTokenOf } from '../hosting';

export const SEED = 1;

jest.setTimeout(3 * MINUTE_MS);

const projectId = `demo-${randomUUID()}`;
const EMULATOR = `http://${LOOPBACK}:${BACKEND_PORTS.firestore}`;
const DOCUMENTS = `v1/projects/${projectId}/databases/(default)/documents`;

let standIn, host, http;

beforeAll(async () => {
  const now = () => NOW;
  standIn = await startWhatsAppStandIn({ port: 0, webhookUrl: '', now });
  standIn.receipts.setMode('drop');
  const whatsapp = createWhatsAppApi({ ...DEV_SETTINGS.whatsapp, baseUrl: standIn.url });
  host = hostFunctions(projectId, { now, whatsapp });
  http = await serve(host.routes, 0);
});
afterEach(() => fetch(`${EMULATOR}/emulator/${DOCUMENTS}`, { method: 'DELETE' }));
afterAll(() => Promise.all([standIn.close(), http.close(), deleteApp(host.app)]));

/** The name and last change of every document there is. */
async function fingerprint() {
  const select = { fields: [{ fieldPath: '__name__' }] };
  const response = await fetch(`${EMULATOR}/${DOCUMENTS}:runQuery`, {
    method: 'POST',
    headers: { authorization: 'Bearer owner' },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }], select } }),
  });
  return (await response.json()).map(({ document }) => document.name + document.updateTime).join();
}

/** Reading throws if something that was accepted has left a document malformed. */
async function readEverything(company) {
  await Promise.all((await company.readChats()).map(company.readThread));
  await company.readOutcomes();
  await administer(host.server, company.admin, { action: 'readSetUp' });
  await administer(host.server, company.admin, { action: 'listPeople' });
}

/** Answers with what was wrong in the answers to whatever `feed` tried. */
export async function complaintsAbout(feed: (target) => Promise<void>) {
  const company = await seedCompany(host.server);
  const headersOf = (user: User) => ({ authorization: `Bearer ${idTokenOf(user, projectId)}` });
  const complaints: string[] = [];
  let latest: string | undefined;

  /** Input may turn out to be harmless. If it is refused, that says why and changes nothing. */
  async function tries(input: unknown, send: () => Promise<Response>) {
    const before = latest ?? (await fingerprint());
    const response = await send();
    const answer = await response.text();
    latest = await fingerprint();
    const complain = (what: string) =>
      complaints.push(`${what}: ${shorten(JSON.stringify([input]), 600)}`);

    if (response.ok) return;
    if (response.status >= 500) complain(`a ${response.status}`);
    if (response.status === 401) complain('a call that never got as far as its input');
    if (answer === '') complain('a refusal with no reason');
    if (latest !== before) complain('a refusal that wrote something');
  }

  await feed({ url: http.url, company, headersOf, tries });
  await readEverything(company);
  return complaints;
}
