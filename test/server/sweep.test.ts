import { HOUR_MS, MINUTE_MS } from '../../domain/durations';
import { readActiveUser } from '../../functions/src/company';
import { sweep } from '../../functions/src/sweep/sweep';
import { minutesAfter, NOW } from '../support/builders';
import { customerWrites } from '../support/customer';
import { aTestServer } from '../support/testServer';

it.each([
  [23, 'agent'],
  [25, 'closed'],
])('leaves a chat that has been quiet for %d hours as %s', async (hours, state) => {
  const { server, company, clock } = await aTestServer();
  const chat = await company.addChat();
  clock.advance(hours * HOUR_MS);

  await sweep(server);

  expect((await company.readChat(chat)).state).toBe(state);
});

it('writes one closing line when two runs overlap', async () => {
  const { server, company, clock } = await aTestServer();
  const chat = await company.addChat();
  clock.advance(25 * HOUR_MS);

  await Promise.all([sweep(server), sweep(server)]);

  expect(
    (await company.readThread(chat)).filter(({ event }) => event?.kind === 'closed'),
  ).toHaveLength(1);
});

it.each([
  ['a timed Away that is over', minutesAfter(NOW, 10), 'available'],
  ['a timed Away that is not', minutesAfter(NOW, 30), 'away'],
  ['"Until I return"', null, 'away'],
])('leaves %s as it should be', async (_name, awayUntil, status) => {
  const { server, company, clock } = await aTestServer();
  await company.changeUser(company.sara, { status: 'away', awayUntil });
  clock.advance(10 * MINUTE_MS);

  await sweep(server);

  const user = await readActiveUser(server, {
    tenantId: company.tenantId,
    userId: company.sara.id,
  });
  expect(user.status).toBe(status);
});

describe('past the reply target', () => {
  async function anOverdueChat() {
    const world = await aTestServer();
    const chat = await world.company.addChatHeldBy(world.company.sara);
    await world.company.addDevice(world.company.sara);
    world.clock.advance(6 * MINUTE_MS);
    return { ...world, chat };
  }

  it('reminds the holder once', async () => {
    const { server, pushes } = await anOverdueChat();

    await sweep(server);
    await sweep(server);

    expect(pushes.map(({ title }) => title)).toEqual(['Your reply is overdue: Nadia Karim']);
  });

  it('flags the chat and leaves it with its holder, who may have no signal', async () => {
    const { server, company, chat } = await anOverdueChat();

    await sweep(server);

    expect(await company.readChat(chat)).toMatchObject({
      overdue: true,
      state: 'human',
      assigneeId: company.sara.id,
    });
  });

  it('does not disturb a holder who is Away', async () => {
    const { server, company, pushes } = await anOverdueChat();
    await company.changeUser(company.sara, { status: 'away' });

    await sweep(server);

    expect(pushes).toEqual([]);
  });
});

it('gives the agent a turn whose trigger was lost', async () => {
  const { server, company, clock } = await aTestServer();
  const chat = await company.addChat();
  await customerWrites(server, chat, 'Where are you?');
  clock.advance(2 * MINUTE_MS);

  await sweep(server);

  expect((await company.readThread(chat)).at(-1)).toMatchObject({
    author: 'agent',
    body: expect.stringContaining('Falcon Street'),
  });
});
