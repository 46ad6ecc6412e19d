import { randomUUID } from 'node:crypto';

import { MAX_NESTING } from '../../../functions/src/callable';
import { A_LEAD } from '../../support/administrator';
import { everyRequestAbout } from '../../support/adminRequests';
import { inDubai } from '../../support/builders';
import { diceFor } from '../dice';
import { postJson } from '../hosting';
import { spoil } from './spoil';
import { complaintsAbout, SEED } from './target';

jest.mock('firebase-functions/logger');

/** `request` is asked afresh each time, so that an id which was used hides nothing. */
async function feed({ url, headersOf, tries }, { name, caller, times }, request: () => object) {
  const dice = diceFor(SEED, `${name} ${request().action}`);
  const headers = caller && headersOf(caller);
  for (let tried = 0; tried < times; tried++) {
    const data = spoil(dice, request());
    await tries(data, () => postJson(`${url}/${name}`, { data }, headers));
  }
}

const anAppointment = (startsAt: string) => ({
  type: 'appointment',
  fields: { vehicle: 'Patrol', serviceType: 'brakes', startsAt },
});

function everyAction({ yousef }) {
  const outcomes = [
    A_LEAD,
    anAppointment(inDubai('2027-01-09 10:00').toISOString()),
    {
      type: 'valuation',
      fields: { make: 'Kia', model: 'Rio', year: 2020, mileage: 9, photos: [] },
    },
  ];
  return [
    { action: 'takeOver' },
    { action: 'setPriority', priority: 'high' },
    { action: 'setLabel', labelId: 'sales', applied: true },
    { action: 'dismissWait', arrivals: 1 },
    { action: 'call' },
    { action: 'redeliver', messageId: 'none' },
    {
      action: 'sendTemplate',
      messageId: randomUUID(),
      templateId: 'sorry_for_the_wait_en',
      values: { 1: 'Nadia' },
    },
    { action: 'reachOut', messageId: randomUUID(), body: 'Hello', language: 'en' },
    ...outcomes.map((outcome) => ({ action: 'recordOutcome', outcomeId: randomUUID(), outcome })),
    { action: 'handBack' },
    { action: 'assign', assigneeId: yousef.id },
    { action: 'returnToTeam' },
  ];
}

it.each([
  ['requestCode', ({ email }) => ({ email, language: 'ar' })],
  ['verifyCode', ({ email }) => ({ email, code: '123456' })],
  ['suggestReply', (_caller, { id }) => ({ conversationId: id, language: 'ar' })],
  ['searchConversations', () => ({ text: 'Nadia' })],
])('%s takes malformed input cleanly', async (name, request) => {
  const complaints = await complaintsAbout(async (target) => {
    const caller = target.company.sara;
    const chat = await target.company.addChatHeldBy(caller);
    await feed(target, { name, caller, times: 20 }, () => request(caller, chat));
  });

  expect(complaints).toEqual([]);
});

it.each(['whatsapp', 'webchat'])(
  'actOnConversation takes malformed input cleanly on %s',
  async (channel) => {
    const complaints = await complaintsAbout(async (target) => {
      const { company } = target;
      const { id: conversationId } = await company.addChatHeldBy(company.lead, { channel });
      const call = { name: 'actOnConversation', caller: company.lead, times: 5 };
      for (const index of everyAction(company).keys()) {
        await feed(target, call, () => ({ conversationId, ...everyAction(company)[index] }));
      }
    });

    expect(complaints).toEqual([]);
  },
);

it('administer takes malformed input cleanly', async () => {
  const complaints = await complaintsAbout(async (target) => {
    const call = { name: 'administer', caller: target.company.admin, times: 5 };
    for (const { tenantId, ...request } of await everyRequestAbout(target.company)) {
      await feed(target, call, () => request);
    }
  });

  expect(complaints).toEqual([]);
});

it('a time that Firestore cannot hold is taken cleanly', async () => {
  const complaints = await complaintsAbout(async ({ url, company, headersOf, tries }) => {
    const { id } = await company.addChatHeldBy(company.admin);
    const call = (name, data) =>
      tries(data, () => postJson(`${url}/${name}`, { data }, headersOf(company.admin)));
    const filter = { locationId: 'dubai', from: '2027-01-01', to: '2027-01-31' };

    for (const time of [
      '0000-01-01T00:00:00Z',
      '9999-12-31T10:00:00Z',
      '9999-12-31T23:00:00-23:00',
    ]) {
      const outcome = anAppointment(time);
      await call('actOnConversation', {
        action: 'recordOutcome',
        conversationId: id,
        outcomeId: id,
        outcome,
      });
      await call('administer', { action: 'listOutcomes', filter, after: { createdAt: time, id } });
    }
  });

  expect(complaints).toEqual([]);
});

describe('input that Firebase itself could not decode', () => {
  const nested = (depth: number) => `${'['.repeat(depth)}${']'.repeat(depth)}`;

  /** The answer to a sound request with one more field, given as JSON text. */
  async function answerWith(extra: string) {
    let answer;
    await complaintsAbout(async ({ url }) => {
      const body = `{"data": {"email": "nobody@dune.example", "extra": ${extra}}}`;
      const headers = { 'content-type': 'application/json' };
      answer = await (await fetch(`${url}/requestCode`, { method: 'POST', headers, body })).json();
    });
    return answer;
  }

  const refusalFor = (cause: string) => ({
    error: { status: 'INVALID_ARGUMENT', message: expect.stringContaining(cause) },
  });

  it('is refused for a typed value', async () => {
    expect(await answerWith('{"@type": "other"}')).toEqual(refusalFor('@type'));
  });

  it('is taken at the limit of nesting', async () => {
    expect(await answerWith(nested(MAX_NESTING - 1))).toEqual({
      result: { status: 'unknown_email' },
    });
  });

  it.each([MAX_NESTING, 100_000])('is refused with %i levels inside it', async (depth) => {
    expect(await answerWith(nested(depth))).toEqual(refusalFor('nested'));
  });
});
