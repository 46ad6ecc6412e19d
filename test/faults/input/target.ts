// A company behind the real HTTP shells, and the judgement of each answer that they give.
import { deleteApp } from 'firebase-admin/app';
import { randomUUID } from 'node:crypto';

import { BACKEND_PORTS, LOOPBACK } from '../../../dev/addresses';
import { serve } from '../../../dev/serve';
import { DEV_SETTINGS } from '../../../dev/settings';
import { startWhatsAppStandIn } from '../../../dev/standIns/whatsapp';
import { shorten } from '../../../domain/text';
import type { User } from '../../../domain/user';
import { administer } from '../../../functions/src/admin/administer';
import { createWhatsAppApi } from '../../../functions/src/whatsapp/api';
import { NOW } from '../../support/builders';
import { seedCompany } from '../../support/company';
import { hostFunctions, idTokenOf } from '../hosting';

export const SEED = 1;

async function aTarget() {
  const projectId = `demo-${randomUUID()}`;
  const now = () => NOW;
  const standIn = await startWhatsAppStandIn({ port: 0, webhookUrl: '', now });
  standIn.receipts.setMode('drop');
  const whatsapp = createWhatsAppApi({ ...DEV_SETTINGS.whatsapp, baseUrl: standIn.url });
  const { app, server, routes } = hostFunctions(projectId, { now, whatsapp });
  const http = await serve(routes, 0);
  const company = await seedCompany(server);
  const complaints: string[] = [];

  /** The name and last change of every document there is. */
  async function fingerprint() {
    const database = `${LOOPBACK}:${BACKEND_PORTS.firestore}/v1/projects/${projectId}/databases/(default)`;
    const response = await fetch(`http://${database}/documents:runQuery`, {
      method: 'POST',
      headers: { authorization: 'Bearer owner' },
      body: JSON.stringify({
        structuredQuery: {
          from: [{ allDescendants: true }],
          select: { fields: [{ fieldPath: '__name__' }] },
        },
      }),
    });
    return (await response.json())
      .map(({ document }) => document.name + document.updateTime)
      .join();
  }

  return {
    url: http.url,
    company,
    headersOf: (user: User) => ({ authorization: `Bearer ${idTokenOf(user, projectId)}` }),

    /** Input may turn out to be harmless. If it is refused, that says why and changes nothing. */
    async tries(input: unknown, send: () => Promise<Response>) {
      const before = await fingerprint();
      const response = await send();
      const answer = await response.text();
      const complain = (what: string) =>
        complaints.push(`${what}: ${shorten(JSON.stringify([input]), 600)}`);

      if (response.ok) return;
      if (response.status >= 500) complain(`a ${response.status}`);
      if (answer === '') complain('a refusal with no reason');
      if ((await fingerprint()) !== before) complain('a refusal that wrote something');
    },

    /** Reading throws if something that was accepted has left a document malformed. */
    async complaints() {
      await Promise.all((await company.readChats()).map(company.readThread));
      await company.readOutcomes();
      await administer(server, company.admin, { action: 'readSetUp' });
      await administer(server, company.admin, { action: 'listPeople' });
      return complaints;
    },

    close: () => Promise.all([standIn.close(), http.close(), deleteApp(app)]),
  };
}

/** Answers with what was wrong in the answers to whatever `feed` tried. */
export async function complaintsAbout(
  feed: (target: Awaited<ReturnType<typeof aTarget>>) => Promise<void>,
) {
  const target = await aTarget();
  try {
    await feed(target);
    return await target.complaints();
  } finally {
    await target.close();
  }
}
