import { screen, waitFor } from '@testing-library/react-native';

import { SECOND_MS } from '../../domain/durations';
import { anOpenChat, replyInput } from '../support/app/composer';
import { tap, typeInto } from '../support/app/gestures';
import { controlClock, passTime } from '../support/app/system';
import { customerWrites } from '../support/customer';
import { live } from '../support/liveCompany';

const realFetch = fetch;
afterEach(() => {
  globalThis.fetch = realFetch;
});

/** Holds each call to suggestReply until the test answers it. */
function holdSuggestions() {
  const calls: ((response: Response) => void)[] = [];
  globalThis.fetch = (url, options) =>
    String(url).endsWith('/suggestReply')
      ? new Promise((respond) => calls.push(respond))
      : realFetch(url, options);

  async function respond(status: number, body: object) {
    await waitFor(() => expect(calls).not.toHaveLength(0));
    calls.shift()({ status, json: async () => body });
  }
  return {
    answer: (draft: string) => respond(200, { result: { draft, basedOnMessageId: 'message' } }),
    fail: () => respond(500, { error: { status: 'INTERNAL' } }),
  };
}

it('acceptance 5: Suggest fills the composer, and the edited draft is sent as staff', async () => {
  const { company, expectReplies, expectOnWhatsApp } = await anOpenChat({ holder: null });
  await tap('Take over');

  await tap('Suggest');
  const draft = (await screen.findByDisplayValue(/\w+/)).props.value;
  await typeInto('Reply', ' Thanks!');
  await tap('Send');

  const body = `${draft} Thanks!`;
  await expectReplies({ body, author: 'staff', staffId: company.sara.id });
  await expectOnWhatsApp({ text: { body } });
  expect(screen.getByText(body)).toBeOnTheScreen();
});

it('drafts in the composer’s language', async () => {
  await anOpenChat();

  await tap('Write in Arabic');
  await tap('Suggest');

  expect(await screen.findByDisplayValue(/[ء-ي]/)).toBeOnTheScreen();
});

it('fetches the draft at Take over, so the first tap needs no request', async () => {
  const server = holdSuggestions();
  await anOpenChat({ holder: null });
  await tap('Take over');
  await server.answer('How can I help?');

  await tap('Suggest');

  expect(await screen.findByDisplayValue('How can I help?')).toBeOnTheScreen();
});

it('asks for the draft without waiting for Take over to be granted', async () => {
  await anOpenChat({ holder: null });
  globalThis.fetch = jest.fn(() => new Promise(() => {}));

  await tap('Take over');

  await waitFor(() =>
    expect(fetch).toHaveBeenCalledWith(expect.stringMatching(/suggestReply$/), expect.anything()),
  );
});

it('drafts anew once the customer has written again', async () => {
  const server = holdSuggestions();
  const { chat } = await anOpenChat();
  await server.answer('How can I help?');

  await customerWrites(live, chat, 'When do you close?');
  await server.answer('We close at 21:00.');
  await tap('Suggest');

  expect(await screen.findByDisplayValue('We close at 21:00.')).toBeOnTheScreen();
});

it('keeps a late draft out of what was typed meanwhile, until it is asked for', async () => {
  const server = holdSuggestions();
  await anOpenChat();
  await tap('Suggest');
  await typeInto('Reply', 'Hello Nadia.');

  await server.answer('How can I help?');
  await screen.findByText(/The suggestion is ready/);
  expect(replyInput()).toHaveDisplayValue('Hello Nadia.');

  await tap('Suggest');
  expect(await screen.findByDisplayValue('Hello Nadia.\nHow can I help?')).toBeOnTheScreen();
});

it('shows a toast on an error, and leaves the composer alone', async () => {
  const server = holdSuggestions();
  await anOpenChat();
  await typeInto('Reply', 'Hello');

  await tap('Suggest');
  await server.fail();

  expect(await screen.findByText(/No suggestion came/)).toBeOnTheScreen();
  expect(replyInput()).toHaveDisplayValue('Hello');
});

it('gives up after 10 seconds', async () => {
  controlClock();
  holdSuggestions();
  await anOpenChat();
  await tap('Suggest');

  await passTime(10 * SECOND_MS);

  expect(
    await screen.findByText(/No suggestion came/, {}, { timeout: SECOND_MS }),
  ).toBeOnTheScreen();
  expect(replyInput()).toHaveDisplayValue('');
});

it('says that it needs a connection when it has no draft', async () => {
  const { phone } = await anOpenChat();
  await phone.goOffline();
  await tap('Write in Arabic');

  await tap('Suggest');

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
});
