// The stand-in through the real adapter, so each is also a test of the other.
import { DAY_MS } from '../../domain/durations';
import { createWhatsAppApi } from '../../functions/src/whatsapp/api';
import { NOW } from '../../test/support/builders';
import { serve } from '../serve';
import { DEV_SETTINGS, DEV_WHATSAPP_TOKEN } from '../settings';
import { startWhatsAppStandIn } from './whatsapp';
import { TEMPLATES } from './whatsapp/templates';

const NUMBER = { id: '1', businessAccountId: '91', accessToken: DEV_WHATSAPP_TOKEN };
const NADIA = { phoneNumberId: NUMBER.id, phone: '+971500000101' };

let webhook, whatsapp, api, nowMs;

beforeEach(async () => {
  nowMs = NOW.getTime();
  webhook = await serve((_request, response) => response.end(), 0);
  whatsapp = await startWhatsAppStandIn({
    port: 0,
    webhookUrl: webhook.url,
    now: () => new Date(nowMs),
  });
  api = createWhatsAppApi({ ...DEV_SETTINGS.whatsapp, baseUrl: whatsapp.url });
});

afterEach(() => Promise.all([whatsapp.close(), webhook.close()]));

const send = (content) =>
  api.send(NUMBER, { messaging_product: 'whatsapp', to: NADIA.phone, ...content });
const text = (body) => ({ type: 'text', text: { body } });

function buttons(...titles) {
  const action = {
    buttons: titles.map((title, id) => ({ type: 'reply', reply: { id: `${id}`, title } })),
  };
  return { type: 'interactive', interactive: { type: 'button', body: { text: 'Which?' }, action } };
}

function template(name, ...values) {
  const parameters = values.map((value) => ({ type: 'text', text: value }));
  return {
    type: 'template',
    template: { name, language: { code: 'en' }, components: [{ type: 'body', parameters }] },
  };
}

it.each([
  ['4,096 characters', text('a'.repeat(4096))],
  ['three buttons of up to 20 characters', buttons('a', 'b', 'c'.repeat(20))],
  ['an approved template', template('sorry_for_the_wait', 'Nadia')],
])('accepts %s', async (_, content) => {
  await send(content);

  expect(whatsapp.accepted).toMatchObject([content]);
});

it.each([
  ['4,097 characters', text('a'.repeat(4097)), 100],
  ['an empty text', text(' '), 100],
  ['a user id in place of a phone number', { ...text('Hi'), to: 'AE.1000000000000001' }, 100],
  ['four buttons', buttons('a', 'b', 'c', 'd'), 100],
  ['a button of 21 characters', buttons('c'.repeat(21)), 100],
  ['two buttons alike', buttons('a', 'a'), 100],
  ['a photo that was not uploaded', { type: 'image', image: { id: '7' } }, 131009],
  ['a pending template', template('summer_check', 'Nadia'), 132001],
  ['a template short of a value', template('still_interested', 'Nadia'), 132000],
  ['a value with a line break', template('sorry_for_the_wait', 'Na\ndia'), 132018],
  ['values without their names', template('car_ready', 'Nadia', 'Patrol'), 100],
])('refuses %s', async (_, content, fault) => {
  await expect(send(content)).rejects.toMatchObject({ fault });
});

it('refuses text to a customer who last wrote over a day ago', async () => {
  await whatsapp.customerSends(NADIA, 'Hello');
  nowMs += DAY_MS + 1;

  await expect(send(text('Hi'))).rejects.toMatchObject({ fault: 131047 });
});

it('lets only its own token use a number', async () => {
  await expect(api.checkNumber(NUMBER)).resolves.toHaveProperty('display_phone_number');
  await expect(api.checkNumber({ ...NUMBER, accessToken: 'another' })).rejects.toMatchObject({
    fault: 190,
  });
});

it('lists the templates of every page', async () => {
  expect(await api.listTemplates(NUMBER)).toEqual(TEMPLATES.map(({ id, ...listed }) => listed));
});
