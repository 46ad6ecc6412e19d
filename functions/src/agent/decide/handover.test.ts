import { rehearse } from '../../../../bench/agent/rehearsal';
import { aTenant, inDubai } from '../../../../test/support/builders';

it.each([
  ['Can I talk to a person?', 'asked_for_person', 'normal'],
  ['أبي أكلم موظف', 'asked_for_person', 'normal'],
  ['I had an accident, get me a person', 'emergency', 'urgent'],
  ['السيارة تعطلت', 'emergency', 'urgent'],
  ['عندي شكوى', 'complaint', 'high'],
  ['best price on the Patrol?', 'discount', 'high'],
  ['كم القسط الشهري', 'finance', 'high'],
  ['I need to cancel my booking', 'change_appointment', 'normal'],
])('hands "%s" over as %s with %s priority', async (text, reason, priority) => {
  expect((await rehearse().write(text)).handover).toEqual({ reason, priority });
});

it('hands a voice note over', async () => {
  const { handover } = await rehearse().write({
    attachment: { kind: 'audio', state: 'ready', mimeType: 'audio/ogg' },
  });

  expect(handover.reason).toBe('unreadable');
});

it('hands over a change of time that comes right after booking', async () => {
  const chat = rehearse();
  await chat.write('oil change for my Patrol tomorrow at 4pm');
  await chat.write('yes');

  expect((await chat.write('actually make it Sunday')).handover.reason).toBe('change_appointment');
});

it('offers a person among the choices the first time that it does not understand', async () => {
  const { handover, reply } = await rehearse().write('zxcv');

  expect(handover).toBeNull();
  expect(reply.choices.at(-1).title).toBe('Talk to a person');
});

it('hands over the second time in a row that it does not understand', async () => {
  const chat = rehearse();
  await chat.write('zxcv');

  expect((await chat.write('qwrt')).handover.reason).toBe('not_understood');
});

it('forgets a misunderstanding once it has understood something', async () => {
  const chat = rehearse();
  await chat.write('zxcv');
  await chat.write('where are you?');

  expect((await chat.write('qwrt')).handover).toBeNull();
});

it('sends a new chat straight to a team that wants that', async () => {
  const { handover } = await rehearse({ tenant: aTenant({ straightToTeam: true }) }).write('Hi');

  expect(handover.reason).toBe('straight_to_team');
});

it('tells a customer on Thursday night that the showroom opens on Saturday', async () => {
  const { reply } = await rehearse({ now: inDubai('2027-01-14 22:00') }).write('a person please');

  expect(reply.body).toContain('open again on Saturday 16 Jan at 9:00 am');
});

it('asks a web visitor who must wait for a number', async () => {
  const { reply } = await rehearse({ isReachable: false }).write('a person please');

  expect(reply.body).toContain('Leave your phone number');
});

it.each([
  ['Hello', 'Noor, the automated assistant'],
  ['مرحبا', 'نور، المساعد الآلي'],
])('says that it is automated when it answers "%s"', async (greeting, words) => {
  expect((await rehearse().write(greeting)).reply.body).toContain(words);
});

it('says that it is no person when asked, and keeps the chat', async () => {
  const { reply, handover } = await rehearse().write('are you a real person?');

  expect(reply.body).toContain('not a person');
  expect(handover).toBeNull();
});
