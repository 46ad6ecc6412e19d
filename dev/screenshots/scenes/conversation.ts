// The conversation in each state, its sheets, the photo viewer, and outcomes.
import type { Language } from '../../../domain/language';
import { paths } from '../../../domain/paths';
import { common } from '../../../src/i18n/strings/common';
import { conversation } from '../../../src/i18n/strings/conversation';
import { inbox } from '../../../src/i18n/strings/inbox';
import { outcome } from '../../../src/i18n/strings/outcome';
import { thread } from '../../../src/i18n/strings/thread';
import { connectAdmin } from '../../backend/environment';
import type { Scene, Stage } from '../scene';
import { CUSTOMER, storeFullThread, type ThreadName } from './fullThreads';

type Words = Record<Language, string> | string;

const { menu } = conversation;
const HELD_BY_SARA = { en: 'Priya Menon', ar: 'مريم الكعبي' };
const RECORD = [menu.open, menu.recordOutcome];

async function tapFromInbox(
  { page, tap }: Stage,
  customer: Words,
  ...taps: Words[]
): Promise<void> {
  await tap(inbox.title);
  await tap(customer);
  await page.getByTestId('thread').waitFor();
  for (const words of taps) await tap(words);
}

/** Resolves to the id of the thread's company. */
async function openFullThread(stage: Stage, name: ThreadName, ...taps: Words[]): Promise<string> {
  const lead = await storeFullThread(name, stage.language);
  await stage.signInAs(lead.id);
  await tapFromInbox(stage, CUSTOMER, ...taps);
  return lead.tenantId;
}

function inDemo(name: string, customer: Words, ...taps: Words[]): Scene {
  return { name, arrange: (stage) => tapFromInbox(stage, customer, ...taps) };
}

function inFullThread(name: string, threadName: ThreadName, ...taps: Words[]): Scene {
  return {
    name,
    as: null,
    async arrange(stage) {
      await openFullThread(stage, threadName, ...taps);
      if (threadName === 'media' || threadName === 'files')
        await stage.page.locator('img[src^="blob:"]').last().waitFor();
    },
  };
}

const threadScenes: Scene[] = [
  inDemo('conversation', { en: 'James Carter', ar: HELD_BY_SARA.ar }),
  inDemo('conversation-other-language', { en: HELD_BY_SARA.ar, ar: 'James Carter' }),
  inDemo('conversation-taken', 'أحمد سمير'),
  inDemo('conversation-owed', 'Rashid Saleh'),
  inFullThread('conversation-media', 'media'),
  inFullThread('conversation-files', 'files'),
  inFullThread('conversation-changes', 'changes'),
  inFullThread('conversation-missing', 'missing'),
  inFullThread('conversation-failures', 'failures'),
  inFullThread('conversation-photo', 'media', inbox.kind.image),
  {
    name: 'conversation-offline',
    async arrange(stage) {
      await tapFromInbox(stage, HELD_BY_SARA);
      await stage.see(thread.event.handed_over);
      await stage.page.context().setOffline(true);
      await stage.see(common.offline);
    },
  },
  {
    name: 'conversation-gone',
    as: null,
    async arrange(stage) {
      const { db } = connectAdmin();
      const tenantId = await openFullThread(stage, 'failures');
      await db.recursiveDelete(db.collection(paths.conversations(tenantId)));
      await stage.see(conversation.gone);
    },
  },
];

const sheetScenes: Scene[] = [
  inDemo('sheet-actions', HELD_BY_SARA.ar, menu.open),
  inDemo('sheet-labels', HELD_BY_SARA, menu.open, menu.labels),
  inDemo('sheet-priority', HELD_BY_SARA, menu.open, menu.priority),
  inDemo('sheet-record', HELD_BY_SARA, ...RECORD),
  { ...inDemo('sheet-assign', HELD_BY_SARA, menu.open, menu.assign), as: 'khalid' },
  inDemo('sheet-dismiss', 'Rashid Saleh', conversation.dismiss),
  inFullThread('sheet-send-again', 'unconfirmed', thread.retry),
];

const outcomeScenes: Scene[] = [
  inDemo('outcome-lead', 'Anna Weber', outcome.type.lead),
  inDemo('outcome-appointment', 'Priya Menon', outcome.type.appointment),
  inFullThread('outcome-valuation', 'media', outcome.type.valuation),
  inDemo('record-lead', HELD_BY_SARA, ...RECORD, outcome.type.lead, outcome.form.save),
  inDemo('record-appointment', HELD_BY_SARA.ar, ...RECORD, outcome.type.appointment),
  inFullThread('record-valuation', 'media', ...RECORD, outcome.type.valuation),
  inDemo(
    'record-leave',
    HELD_BY_SARA,
    ...RECORD,
    outcome.type.lead,
    outcome.form.other,
    common.back,
  ),
  {
    name: 'record-slot-taken',
    async arrange(stage) {
      const freeSlots = [
        '2027-01-09T05:30:00.000Z',
        '2027-01-09T06:00:00.000Z',
        '2027-01-10T05:00:00.000Z',
      ];
      const result = { status: 'slot_unavailable', freeSlots };
      await stage.page.route('**/actOnConversation', (route) =>
        route.fulfill({ json: { result } }),
      );
      await tapFromInbox(
        stage,
        HELD_BY_SARA.ar,
        ...RECORD,
        outcome.type.appointment,
        outcome.form.laterDays,
        '09:00',
      );
      await stage.page.getByLabel(outcome.field.vehicle[stage.language]).fill('Nissan Patrol 2021');
      await stage.tap(outcome.form.save);
      await stage.see(outcome.form.nearestFree);
    },
  },
];

export const scenes: Scene[] = [...threadScenes, ...sheetScenes, ...outcomeScenes];
