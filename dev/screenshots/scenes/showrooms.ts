// Companies for the pictures that the demo cannot give. Each function resolves to its team lead.
import { randomUUID } from 'node:crypto';

import { localDate } from '../../../domain/localTime';
import { paths } from '../../../domain/paths';
import type { User } from '../../../domain/user';
import { createAccount } from '../../demo/account';
import { connectAdmin } from '../../backend/environment';
import { storeChat, type ChatScript, type Step } from '../../demo/chat';
import { storeCompany } from '../../demo/company';
import { DUNE_MOTORS } from '../../demo/duneMotors';

const server = { ...connectAdmin(), now: () => new Date() };

const COMPLAINS: Step[] = [
  { customer: 'My car has been in your workshop for eleven days and nobody has told me why.' },
  { agent: 'I am sorry. A colleague will reply here.', handOver: 'complaint' },
];

function addLead(tenantId: string, displayName: string): Promise<User> {
  const email = `${randomUUID()}@dune.example`;
  return createAccount(server, { tenantId, displayName, email, role: 'lead', locationId: 'dubai' });
}

/** One location, at which nothing has happened yet. */
export async function storeQuietShowroom(): Promise<User> {
  const tenant = { ...DUNE_MOTORS.tenant, id: randomUUID() };
  const locations = DUNE_MOTORS.locations
    .slice(0, 1)
    .map((location) => ({ ...location, phoneNumberId: null }));
  await storeCompany(server, { ...DUNE_MOTORS, tenant, locations, people: [] });
  return addLead(tenant.id, 'Khalid Mansour');
}

/** Long names, every label and large figures. */
export async function storeCrowdedShowroom(): Promise<User> {
  const lead = await storeQuietShowroom();
  const { tenantId, locationId } = lead;
  const holder = await addLead(tenantId, 'Mohammed Abdulrahman Al Mheiri Al Falasi');
  const date = localDate(server.now(), 'Asia/Dubai');
  const chats: Partial<ChatScript>[] = [
    {
      customerName: 'عبدالرحمن بن عبدالعزيز بن محمد آل عبداللطيف',
      language: 'ar',
      priority: 'high',
    },
    { customerName: '', channel: 'webchat', id: 'visitor' },
    {
      customerName: 'Alexandra Montgomery-Featherstonehaugh',
      priority: 'urgent',
      labels: DUNE_MOTORS.labels.map(({ id }) => id),
      minutesAgo: 23 * 60,
      steps: [...COMPLAINS, { takeOver: holder }],
    },
  ];

  await server.db.doc(paths.user({ tenantId, userId: holder.id })).update({ status: 'away' });
  await server.db.doc(paths.dailyStats(tenantId, locationId, date)).set({
    conversations: 1248,
    leads: 311,
    appointments: 107,
    valuations: 43,
    bySource: { whatsapp: 860, webchat: 292, reactivation: 96 },
  });
  await server.db
    .doc(paths.userPace({ tenantId, userId: lead.id }, date))
    .set({ takenOver: 128, handedBack: 104, medianFirstReplySec: 2938 });
  for (const chat of chats) {
    const plain = { id: randomUUID(), tenantId, locationId, customerName: '', minutesAgo: 0 };
    await storeChat(server, { ...plain, language: 'en', steps: COMPLAINS, ...chat });
  }
  await server.db
    .doc(paths.conversation({ tenantId, conversationId: 'visitor' }))
    .update({ 'preview.kind': 'image', 'preview.text': '' });
  return lead;
}

/** Its inbox holds a chat that the app cannot read. */
export async function storeUnreadableShowroom(): Promise<User> {
  const lead = await storeCrowdedShowroom();
  const { tenantId, locationId } = lead;
  await server.db
    .collection(paths.conversations(tenantId))
    .add({ inInbox: true, locationId, urgencyRank: 0, waitRank: 0 });
  return lead;
}
