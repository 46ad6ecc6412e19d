import { randomBytes } from 'node:crypto';

import { DESK_URL } from '../../../dev/addresses';
import { contentOf } from '../../../dev/standIns/whatsapp/customerActs';
import {
  messageWebhook,
  preferenceWebhook,
  signatureOf,
  statusWebhook,
} from '../../../dev/standIns/whatsapp/webhooks';
import { NOW } from '../../support/builders';
import { aJpeg, newMessageId } from '../../support/visitor';
import { diceFor, type Dice } from '../dice';
import { AWKWARD_TEXTS, spoil } from './spoil';
import { complaintsAbout, SEED } from './target';

jest.mock('firebase-functions/logger');

const TIMES = 100;
const TYPES = ['application/json', 'text/plain', 'image/jpeg', 'multipart/form-data'];

const CUSTOMER_ACTS = [
  { kind: 'text', text: 'Hello', quote: 'first', forwarded: true, advert: 'Patrol offer' },
  { kind: 'document', text: 'My registration' },
  { kind: 'location', latitude: 25.2, longitude: 55.3, text: 'Here' },
  { kind: 'contact', text: 'Omar', phone: '+971500000102' },
  { kind: 'list_reply', choiceId: 'buy', text: 'Buy a car' },
  { kind: 'template_button', choiceId: 'stop', text: 'Stop' },
  { kind: 'order', text: 'These mats' },
  { kind: 'reaction', target: 'first', text: '👍' },
  { kind: 'edit', target: 'first', text: 'Hello again' },
  { kind: 'delete', target: 'second' },
  { kind: 'change_number', phone: '+971500000103' },
];

/** Mostly JSON with one value spoilt. Now and then it is also cut short, or has another type. */
function spoiltJson(dice: Dice, json: object) {
  const text = JSON.stringify(spoil(dice, json)) ?? '';
  return {
    body: dice.chance(0.1) ? text.slice(0, dice.between(0, text.length)) : text,
    type: dice.chance(0.1) ? dice.pick(TYPES) : 'application/json',
  };
}

function spoiltPhoto(dice: Dice) {
  const body = dice.pick([aJpeg(), aJpeg().subarray(0, 2), '<svg></svg>', '{}', '']);
  return { body, type: dice.pick(TYPES) };
}

/** Half the time, one part of the address is spoilt. */
function spoiltPath(dice: Dice, ...parts: string[]) {
  const awkward = dice.pick(AWKWARD_TEXTS).slice(0, 2000);
  const spoilt = dice.chance(0.5) ? parts.with(dice.between(0, parts.length - 1), awkward) : parts;
  return spoilt.join('/');
}

function send(url: string, { method, path, body, type = 'text/plain' }, headers: object) {
  return fetch(`${url}/${path}`, { method, body, headers: { ...headers, 'content-type': type } });
}

it('the webhook takes signed, malformed bodies cleanly', async () => {
  const dice = diceFor(SEED, 'webhook');

  const complaints = await complaintsAbout(async ({ url, company, tries }) => {
    const { phoneNumberId } = company.location;
    const nadia = { phoneNumberId, name: 'Nadia', phone: '+971500000101', userId: 'AE.1' };
    const post = (content) =>
      tries(content, () =>
        send(
          url,
          { method: 'POST', path: 'whatsappWebhook', ...content },
          { 'x-hub-signature-256': signatureOf(content.body) },
        ),
      );
    const first = messageWebhook(nadia, 'Hello', { id: 'first', at: NOW });
    await post({ body: JSON.stringify(first), type: 'application/json' });

    for (let tried = 0; tried < TIMES; tried++) {
      const webhook = dice.pick([
        ...CUSTOMER_ACTS.map((act) =>
          messageWebhook(nadia, contentOf(nadia, act, '1'), { at: NOW }),
        ),
        statusWebhook(nadia, {
          id: 'a',
          status: 'failed',
          at: NOW,
          tracking: 'a/b/1',
          errorCode: 190,
        }),
        preferenceWebhook(nadia, 'stop', NOW),
      ]);
      await post(spoiltJson(dice, webhook));
    }
  });

  expect(complaints).toEqual([]);
});

it('web chat takes malformed calls cleanly', async () => {
  const dice = diceFor(SEED, 'web chat');

  const complaints = await complaintsAbout(async ({ url, company, tries }) => {
    for (let tried = 0; tried < TIMES; tried++) {
      const id = newMessageId();
      const [method, route, content] = dice.pick([
        ['POST', ['messages'], spoiltJson(dice, { id, language: 'en', body: 'Hi', choiceId: 'a' })],
        ['POST', ['read'], spoiltJson(dice, { messageIds: [id] })],
        ['PUT', ['photos', `${id}?language=en`], spoiltPhoto(dice)],
        ['GET', ['photos', id]],
        ['GET', [`messages?after=${spoiltPath(dice, '0')}`]],
      ]);
      const request = {
        method,
        path: spoiltPath(dice, company.tenantId, 'dubai', ...route),
        ...content,
      };
      // Each call is a new visitor's, so that no rate limit answers in the route's place.
      const authorization = `Bearer ${randomBytes(32).toString('hex')}`;
      const headers = { authorization, origin: DESK_URL, 'x-forwarded-for': id };
      await tries(request, () => send(`${url}/web/chat`, request, headers));
    }
  });

  expect(complaints).toEqual([]);
});

it('the media upload takes malformed files and addresses cleanly', async () => {
  const dice = diceFor(SEED, 'media');

  const complaints = await complaintsAbout(async ({ url, company, headersOf, tries }) => {
    const chat = await company.addChatHeldBy(company.sara);
    for (let tried = 0; tried < TIMES; tried++) {
      const path = spoiltPath(dice, chat.tenantId, chat.id, `photo${dice.between(1, 5)}`);
      const request = { method: 'PUT', path, ...spoiltPhoto(dice) };
      await tries(request, () => send(`${url}/web/media`, request, headersOf(company.sara)));
    }
  });

  expect(complaints).toEqual([]);
});
