import { chatKeyOf } from '../../../domain/conversation';
import { paths } from '../../../domain/paths';
import { minutesBefore, NOW } from '../../support/builders';
import { aWebChat, newMessageId } from '../../support/visitor';

const bodiesOf = (messages) => messages.map(({ body }) => body);

describe('what a visitor sends', () => {
  it('opens a web chat at the location in the script tag', async () => {
    const { aVisitor, company, onlyChat } = await aWebChat();

    await aVisitor({ showroom: `${company.tenantId}/riyadh` }).writes('السلام عليكم');

    expect(await onlyChat()).toMatchObject({
      channel: 'webchat',
      source: 'webchat',
      locationId: 'riyadh',
      language: 'ar',
      state: 'agent',
    });
  });

  it('takes the language of the widget when it has no words', async () => {
    const { visitor, onlyChat } = await aWebChat();

    await visitor.writes('👋', { language: 'ar' });

    expect((await onlyChat()).language).toBe('ar');
  });

  it('is stored once when it is sent twice at once', async () => {
    const { visitor, onlyChat } = await aWebChat();
    const id = newMessageId();

    const answers = await Promise.all([
      visitor.writes('Hello', { id }),
      visitor.writes('Hello', { id }),
    ]);

    expect(answers.map(({ status }) => status)).toEqual([204, 204]);
    expect((await onlyChat()).arrivals).toBe(1);
  });

  it('gets a sequence of its own when another tab sends at the same moment', async () => {
    const { visitor } = await aWebChat();
    await visitor.writes('Hello');

    await Promise.all([visitor.writes('From one tab'), visitor.writes('From another')]);

    expect(new Set((await visitor.sees()).map(({ sequence }) => sequence)).size).toBe(3);
  });

  it('carries the id of a tapped choice to the agent', async () => {
    const { visitor, company, onlyChat } = await aWebChat();

    await visitor.writes('Yes', { choiceId: 'confirm' });

    expect(await company.readThread(await onlyChat())).toMatchObject([{ choiceId: 'confirm' }]);
  });

  it('lets staff call a number that was typed earlier', async () => {
    const { visitor, saraActs } = await aWebChat();
    await visitor.writes('رقمي ٠٥٠ ١٢٣ ٤٥٦٧');
    await visitor.writes('شكراً');
    await saraActs('takeOver');

    expect(await saraActs('call')).toEqual({ status: 'done', phone: '+971501234567' });
  });
});

describe('what a visitor sees', () => {
  it("includes the company's name and its agent's in both languages", async () => {
    const { visitor } = await aWebChat();

    expect(await (await visitor.call('')).json()).toEqual({
      companyName: 'Dune Motors',
      agentName: { en: 'Noor', ar: 'نور' },
    });
  });

  it("includes the agent's answer", async () => {
    const { visitor, settle } = await aWebChat();
    await visitor.writes('How much is the Patrol?');

    await settle();

    expect(await visitor.sees()).toMatchObject([
      { author: 'customer' },
      { author: 'agent', body: expect.stringContaining('229,000') },
    ]);
  });

  it('names a colleague by first name, and tells nothing else of them', async () => {
    const { visitor, saraReplies } = await aWebChat();
    await visitor.writes('Hello');

    const reply = await saraReplies('Welcome');

    expect((await visitor.sees()).at(-1)).toEqual({
      id: reply.id,
      sequence: expect.any(Number),
      author: 'staff',
      staffName: 'Sara',
      body: 'Welcome',
      language: 'en',
      choices: [],
      hasPhoto: false,
      sentAt: reply.sentAt.toISOString(),
      unread: true,
    });
  });

  it('leaves out system lines and notes', async () => {
    const { visitor, server, company, onlyChat, saraActs } = await aWebChat();
    await visitor.writes('Hello');

    await saraActs('takeOver');
    await server.db
      .collection(paths.notes(chatKeyOf(await onlyChat())))
      .add({ staffId: company.sara.id, body: 'Haggles', createdAt: NOW });

    expect(bodiesOf(await visitor.sees())).toEqual(['Hello']);
  });

  it.each(['pending', 'failed'])('leaves out a reply that is %s', async (deliveryState) => {
    const { visitor, saraWrites } = await aWebChat();
    await visitor.writes('Hello');

    await saraWrites('Welcome', { deliveryState });

    expect(bodiesOf(await visitor.sees())).toEqual(['Hello']);
  });
});

describe('a poll', () => {
  const afterLast = async (visitor) => `?after=${(await visitor.sees()).at(-1).sequence}`;

  it('finds a reply that is stamped earlier than what the visitor already has', async () => {
    const { visitor, saraReplies } = await aWebChat();
    await visitor.writes('Hello');
    const query = await afterLast(visitor);

    await saraReplies('Late', { sentAt: minutesBefore(NOW, 5) });

    expect(bodiesOf(await visitor.sees(query))).toEqual(['Late']);
  });

  it('finds new messages after the thread was erased', async () => {
    const { visitor, server, onlyChat } = await aWebChat();
    await visitor.writes('Hello');
    const query = await afterLast(visitor);
    await server.db.recursiveDelete(server.db.doc(paths.conversation(chatKeyOf(await onlyChat()))));

    await visitor.writes('Hello again');

    expect(bodiesOf(await visitor.sees(query))).toEqual(['Hello again']);
  });

  it('costs one empty query when nothing is new', async () => {
    const { visitor, server } = await aWebChat();
    await visitor.writes('Hello');
    const query = await afterLast(visitor);
    const queries = jest.spyOn(server.db, 'collection');
    const documentReads = jest.spyOn(server.db, 'getAll');

    expect(await visitor.sees(query)).toEqual([]);
    expect(queries).toHaveBeenCalledTimes(1);
    expect(documentReads).not.toHaveBeenCalled();
  });

  it('starts no conversation', async () => {
    const { visitor, company } = await aWebChat();

    await visitor.sees();

    expect(await company.readChats()).toEqual([]);
  });
});

describe('a thread of 51 messages', () => {
  async function aLongThread() {
    const { visitor, saraWrites } = await aWebChat();
    await visitor.writes('0');
    const [{ sequence }] = await visitor.sees();
    for (let count = 1; count <= 50; count++) {
      await saraWrites(String(count), { deliveryState: 'delivered', sequence: sequence + count });
    }
    return visitor;
  }
  const ALL_BODIES = Array.from({ length: 51 }, (_, count) => String(count));

  it('is read backwards in two pages', async () => {
    const visitor = await aLongThread();

    const latest = await visitor.page();
    const earlier = await visitor.page(`?before=${latest.messages[0].sequence}`);

    expect([latest.hasMore, earlier.hasMore]).toEqual([true, false]);
    expect(bodiesOf([...earlier.messages, ...latest.messages])).toEqual(ALL_BODIES);
  });

  it('is caught up with in two pages', async () => {
    const visitor = await aLongThread();

    const first = await visitor.page('?after=0');
    const rest = await visitor.page(`?after=${first.messages.at(-1).sequence}`);

    expect([first.hasMore, rest.hasMore]).toEqual([true, false]);
    expect(bodiesOf([...first.messages, ...rest.messages])).toEqual(ALL_BODIES);
  });
});

describe('receipts', () => {
  async function aReply() {
    const webChat = await aWebChat();
    const { visitor, company, onlyChat, saraActs, saraWrites } = webChat;
    await visitor.writes('Hello');
    await saraActs('takeOver');
    const { id } = await saraWrites('Welcome');
    const storedReply = async () =>
      (await company.readThread(await onlyChat())).find((message) => message.id === id);
    return { ...webChat, id, storedReply };
  }

  it('a poll marks a reply delivered, but not read', async () => {
    const { visitor, settle, storedReply } = await aReply();
    await settle();

    await visitor.sees();

    expect(await storedReply()).toMatchObject({ deliveryState: 'delivered', readAt: null });
  });

  it('the open panel marks it read', async () => {
    const { visitor, settle, id, storedReply } = await aReply();
    await settle();

    await visitor.post('/read', { messageIds: [id] });

    expect((await storedReply()).readAt).not.toBeNull();
  });

  it('a visitor cannot mark a reply that was not sent', async () => {
    const { visitor, id, storedReply } = await aReply();

    await visitor.post('/read', { messageIds: [id] });

    expect(await storedReply()).toMatchObject({ deliveryState: 'pending', readAt: null });
  });
});
