import { MINUTE_MS } from '../../../domain/durations';
import { actOnConversation } from '../../../functions/src/actions/act';
import {
  aLiveVisit,
  anOpenChat,
  aVisit,
  siteOrigin,
  visit,
} from '../../support/browser/dealerSite';
import { live } from '../../support/liveCompany';

const MARKUP = '<script>window.ran = true</script><img src=x onerror="window.ran = true">';

it('goes from a first message to a staff reply, through the running functions', async () => {
  const { company, widget } = await aLiveVisit();
  await widget.open();

  await widget.type('Can I talk to a person?');
  await widget.log.getByText('Noor', { exact: true }).waitFor();
  const [chat] = await company.readChats();
  await actOnConversation(live, company.sara, { conversationId: chat.id, action: 'takeOver' });
  await company.addMessage(chat, { author: 'staff', staffId: company.sara.id, body: 'I am here.' });
  await widget.log.getByText('Sara', { exact: true }).waitFor();

  expect(chat.state).toBe('needs_human');
  expect((await widget.texts()).at(-1)).toBe('I am here.');
});

it("greets under the agent's name, and starts no conversation by that", async () => {
  const { widget, company } = await aVisit();

  await widget.open();

  expect(await widget.panel.innerText()).toContain('Hello, I’m Noor.');
  expect(await company.readChats()).toEqual([]);
});

it("answers with one of the agent's choices at a tap", async () => {
  const { widget, company, onlyChat, saraReplies } = await anOpenChat();
  await saraReplies('Which day?', { author: 'agent', choices: [{ id: 'sat', title: 'Saturday' }] });

  await widget.button('Saturday').dblclick();
  await widget.stored(3);

  expect((await company.readThread(await onlyChat())).at(-1).choiceId).toBe('sat');
  expect(await widget.texts()).toEqual(['Hello', 'Which day?', 'Saturday']);
});

it.each([
  ['the visitor', ({ widget }) => widget.type(MARKUP)],
  ['a colleague', ({ saraReplies }) => saraReplies(MARKUP)],
])('shows markup from %s as text', async (_name, write) => {
  const chat = await anOpenChat();

  await write(chat);
  await chat.widget.stored(2);

  expect(await chat.widget.texts()).toEqual(['Hello', MARKUP]);
  expect(await chat.page.evaluate('window.ran')).toBeUndefined();
});

describe('a reply that comes while the panel is closed', () => {
  async function anUnreadReply() {
    const chat = await anOpenChat();
    await chat.widget.button('Close chat').click();
    await chat.saraReplies('Welcome');
    await chat.widget.button('Chat with us, 1 unread').waitFor();
    const storedReply = async () => (await chat.company.readThread(await chat.onlyChat())).at(-1);
    return { ...chat, storedReply };
  }

  it('is counted on the launcher, delivered but not read', async () => {
    const { storedReply } = await anUnreadReply();

    expect(await storedReply()).toMatchObject({ deliveryState: 'delivered', readAt: null });
  });

  it('is read once the panel opens', async () => {
    const { widget, page, storedReply } = await anUnreadReply();

    await Promise.all([page.waitForResponse('**/read'), widget.open()]);

    expect((await storedReply()).readAt).not.toBeNull();
  });
});

describe('a reload', () => {
  it('keeps the thread, the open panel and the draft', async () => {
    const { widget, page, saraReplies } = await anOpenChat();
    await saraReplies('Welcome');
    await widget.field.fill('Half a thou');

    await page.reload();
    await widget.stored(2);

    expect(await widget.texts()).toEqual(['Hello', 'Welcome']);
    expect(await widget.field.inputValue()).toBe('Half a thou');
  });

  it('sends, in order, what could not be sent before it', async () => {
    const { widget, page } = await anOpenChat();
    await page.context().setOffline(true);
    await widget.type('First');
    await widget.type('Second');
    await page.getByText('No connection.').waitFor();
    await widget.log.getByText('Second').waitFor();

    await page.goto('about:blank');
    await page.context().setOffline(false);
    await page.goto(siteOrigin());
    await widget.stored(3);

    expect(await widget.texts()).toEqual(['Hello', 'First', 'Second']);
  });

  it('shows the latest of a long thread, and the rest on request', async () => {
    const { widget, page, company, onlyChat, saraWrites } = await anOpenChat();
    const [{ sequence, sentAt }] = await company.readThread(await onlyChat());
    for (let count = 1; count <= 50; count++) {
      await saraWrites('Welcome', {
        deliveryState: 'delivered',
        readAt: sentAt,
        sequence: sequence + count,
      });
    }

    await page.reload();
    await widget.button('Show earlier messages').click();
    await widget.stored(51);

    expect((await widget.texts())[0]).toBe('Hello');
  });
});

it('stores a message once when the answer to its first try is lost', async () => {
  const { widget, page, onlyChat } = await anOpenChat();
  await page.route('**/messages', (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await widget.type('Are you there?');
  await widget.stored(2);

  expect((await onlyChat()).arrivals).toBe(2);
});

it('shows in a second tab what is written in the first', async () => {
  const { widget, page, webUrl, company } = await anOpenChat();
  const second = await visit(await page.context().newPage(), {
    webUrl,
    tenantId: company.tenantId,
  });
  await second.open();

  await widget.type('From the first tab');
  await second.stored(2);

  expect(await second.texts()).toEqual(['Hello', 'From the first tab']);
});

it('keeps a message that came too fast, and sends it on Retry', async () => {
  const { widget, clock, onlyChat } = await anOpenChat();
  for (let count = 2; count <= 21; count++) await widget.type(`Message ${count}`);
  await widget.log.getByText('Not sent: too many at once.').waitFor();

  clock.advance(MINUTE_MS);
  await widget.button('Retry').click();
  await widget.stored(21);

  expect((await onlyChat()).preview.text).toBe('Message 21');
});

it('keeps a text that is too long in the field, and says why', async () => {
  const { widget, page } = await anOpenChat();

  await widget.type('a'.repeat(4097));

  expect(await page.getByRole('alert').innerText()).toContain('up to 4096 characters');
  expect(await widget.field.inputValue()).toHaveLength(4097);
});

it('offers no composer on a site that the company has not allowed', async () => {
  const { widget, page } = await aVisit({ allowedSite: 'https://dealer.example' });

  await widget.button('Chat with us').click();
  await page.getByText('Chat is not available on this page.').waitFor();

  expect(await widget.field.count()).toBe(0);
});
