import { serve } from '../../../dev/serve';
import { MINUTE_MS } from '../../../domain/durations';
import { resumeDeliveries } from '../../../functions/src/delivery/deliver';
import { serverPaths } from '../../../functions/src/serverPaths';
import { WhatsAppError } from '../../../functions/src/whatsapp/errors';
import { aChannelWithQuestion, META } from './channel';

const refusal = (code) => ({ kind: 'refuse', code });

async function sweepAfter({ clock, server }, minutes) {
  clock.advance(minutes * MINUTE_MS);
  await resumeDeliveries(server);
}

describe('a rate limit', () => {
  it('holds back the reply and those behind it', async () => {
    const { whatsapp, reply, replies } = await aChannelWithQuestion();
    whatsapp.faults.sends.push(refusal(META.rateLimit));

    await reply({ body: 'One' });
    await reply({ body: 'Two' });

    expect(await replies()).toMatchObject([
      { deliveryState: 'pending' },
      { deliveryState: 'pending' },
    ]);
  });

  it('lets them go in order once the pause is over', async () => {
    const channel = await aChannelWithQuestion();
    channel.whatsapp.faults.sends.push(refusal(META.rateLimit));
    await channel.reply({ body: 'One' });
    await channel.reply({ body: 'Two' });

    await sweepAfter(channel, 1);

    expect(channel.onHerPhone().map(({ text }) => text)).toEqual(['One', 'Two']);
  });

  it('fails the reply at the sixth refusal', async () => {
    const channel = await aChannelWithQuestion();
    channel.whatsapp.faults.sends.push(...Array(6).fill(refusal(META.rateLimit)));
    await channel.reply();

    for (let sweeps = 0; sweeps < 5; sweeps++) await sweepAfter(channel, 5);

    expect(await channel.replies()).toMatchObject([{ failure: 'whatsapp_busy' }]);
  });
});

describe('an error that WhatsApp does not explain', () => {
  it('fails the reply at the third', async () => {
    const channel = await aChannelWithQuestion();
    channel.whatsapp.faults.sends.push(...Array(3).fill(refusal(META.unexplained)));
    await channel.reply();

    for (let sweeps = 0; sweeps < 2; sweeps++) await sweepAfter(channel, 1);

    expect(await channel.replies()).toMatchObject([{ failure: 'whatsapp_busy' }]);
  });

  async function afterItWentOutAllTheSame() {
    const channel = await aChannelWithQuestion();
    const { send } = channel.server.whatsapp;
    jest.spyOn(channel.server.whatsapp, 'send').mockImplementationOnce(async (...request) => {
      await send(...request);
      throw new WhatsAppError(META.unexplained);
    });
    await channel.reply();
    await channel.receipt('sent');
    return channel;
  }

  it('brings no second send once a receipt says that the first went out', async () => {
    const channel = await afterItWentOutAllTheSame();

    await sweepAfter(channel, 1);

    expect(channel.onHerPhone()).toHaveLength(1);
  });

  it('leaves the customer waiting if that first send then fails', async () => {
    const { receipt, chat } = await afterItWentOutAllTheSame();

    await receipt('failed', { errorCode: META.unreachable });

    expect(await chat()).toMatchObject({ waitingSince: expect.any(Date) });
  });
});

it('tries again when WhatsApp could not be reached at all', async () => {
  const channel = await aChannelWithQuestion();
  const stopped = await serve(() => {}, 0);
  await stopped.close();
  channel.changeAdapter({ baseUrl: stopped.url });
  await channel.reply();

  channel.changeAdapter({ baseUrl: channel.whatsapp.url });
  await sweepAfter(channel, 1);

  expect(await channel.replies()).toMatchObject([{ deliveryState: 'sent' }]);
});

it('sends the next reply after one that is refused for good', async () => {
  const { whatsapp, queue, reply, replies } = await aChannelWithQuestion();
  whatsapp.faults.sends.push(refusal(META.unreachable));
  await queue();

  await reply();

  expect(await replies()).toMatchObject([{ failure: 'unreachable' }, { deliveryState: 'sent' }]);
});

it("hands the chat to the team when the agent's reply cannot be delivered", async () => {
  const { whatsapp, reply, chat } = await aChannelWithQuestion();
  whatsapp.faults.sends.push(refusal(META.unreachable));

  await reply({ author: 'agent' });

  expect(await chat()).toMatchObject({ state: 'needs_human', handoverReason: 'undeliverable' });
});

describe('a send that times out', () => {
  async function afterTimeout() {
    const channel = await aChannelWithQuestion();
    channel.changeAdapter({ timeoutMs: 1000 });
    channel.whatsapp.faults.sends.push({ kind: 'hang' });
    await channel.reply();
    return channel;
  }

  it('fails as "may have been sent", and is not sent again', async () => {
    const channel = await afterTimeout();

    await sweepAfter(channel, 10);

    expect(await channel.replies()).toMatchObject([
      { deliveryState: 'failed', failure: 'maybe_sent' },
    ]);
    expect(channel.onHerPhone()).toHaveLength(1);
  });

  it('is corrected by its receipt', async () => {
    const { whatsapp, replies, chat } = await afterTimeout();

    await whatsapp.receipts.release();

    expect(await replies()).toMatchObject([{ deliveryState: 'delivered', failure: null }]);
    expect(await chat()).toMatchObject({ waitingSince: null });
  });
});

it("does not take a gateway's error for a refusal", async () => {
  const { changeAdapter, reply, replies } = await aChannelWithQuestion();
  const gateway = await serve((_request, response) => response.writeHead(504).end('Timed out'), 0);
  changeAdapter({ baseUrl: gateway.url });

  await reply();
  await gateway.close();

  expect(await replies()).toMatchObject([{ failure: 'maybe_sent' }]);
});

describe('a reply whose worker died', () => {
  async function afterDeath() {
    const channel = await aChannelWithQuestion();
    jest.spyOn(channel.server.whatsapp, 'send').mockRejectedValueOnce(new Error('The worker died'));
    await expect(channel.reply({ body: 'One' })).rejects.toThrow('The worker died');
    await channel.reply({ body: 'Two' });
    return channel;
  }

  it('holds back the one behind it until its claim is two minutes old', async () => {
    const channel = await afterDeath();

    await sweepAfter(channel, 1.99);

    expect(channel.onHerPhone()).toEqual([]);
  });

  it('is given up then, and the one behind it is sent', async () => {
    const channel = await afterDeath();

    await sweepAfter(channel, 2);

    expect(await channel.replies()).toMatchObject([
      { failure: 'maybe_sent' },
      { deliveryState: 'sent' },
    ]);
    expect(channel.onHerPhone()).toMatchObject([{ text: 'Two' }]);
  });
});

describe("the number's problem", () => {
  it('is set by a refused token', async () => {
    const { server, nadia, reply, replies, number } = await aChannelWithQuestion();
    await server.db
      .doc(serverPaths.whatsappNumber(nadia.phoneNumberId))
      .update({ accessToken: 'expired' });

    await reply();

    expect(await replies()).toMatchObject([{ failure: 'channel_down' }]);
    expect(await number()).toMatchObject({ problem: { reason: 'token', code: META.badToken } });
  });

  it('is set by a receipt', async () => {
    const { reply, receipt, number } = await aChannelWithQuestion();
    await reply();

    await receipt('failed', { errorCode: META.unpaid });

    expect(await number()).toMatchObject({ problem: { reason: 'payment' } });
  });

  it('is cleared by the next send that succeeds', async () => {
    const { whatsapp, reply, number } = await aChannelWithQuestion();
    whatsapp.faults.sends.push(refusal(META.badToken));
    await reply();

    await reply();

    expect(await number()).toMatchObject({ problem: null });
  });
});

it('fails a reply at a location whose number has been disconnected', async () => {
  const { server, nadia, reply, replies } = await aChannelWithQuestion();
  await server.db.doc(serverPaths.whatsappNumber(nadia.phoneNumberId)).delete();

  await reply();

  expect(await replies()).toMatchObject([{ failure: 'channel_down' }]);
});
