import { DAY_MS } from '../../../domain/durations';
import { redeliver } from '../../../functions/src/actions/redeliver';
import { aChannelWithQuestion, META } from './channel';

async function afterFailure() {
  const channel = await aChannelWithQuestion();
  channel.whatsapp.faults.sends.push({ kind: 'refuse', code: META.unreachable });
  const failed = await channel.reply();
  const retryAs = (user, facts) => redeliver(channel.server, user, { ...failed, ...facts });
  return { ...channel, retryAs };
}

it('sends a failed reply again for its author', async () => {
  const { retryAs, company, replies, chat } = await afterFailure();

  expect(await retryAs(company.sara)).toEqual({ status: 'done' });

  expect(await replies()).toMatchObject([{ deliveryState: 'sent', failure: null }]);
  expect(await chat()).toMatchObject({ waitingSince: null });
});

it('refuses anyone else, a lead included', async () => {
  const { retryAs, company } = await afterFailure();

  await expect(retryAs(company.lead)).rejects.toMatchObject({ code: 'permission-denied' });
});

it('refuses a message that does not exist', async () => {
  const { retryAs, company } = await afterFailure();

  await expect(retryAs(company.sara, { messageId: 'none' })).rejects.toMatchObject({
    code: 'not-found',
  });
});

it('sends once for a double tap', async () => {
  const { retryAs, company, onHerPhone } = await afterFailure();

  await Promise.all([retryAs(company.sara), retryAs(company.sara)]);

  expect(onHerPhone()).toHaveLength(1);
});

it('says so when the window has shut meanwhile', async () => {
  const { retryAs, company, clock } = await afterFailure();
  clock.advance(2 * DAY_MS);

  expect(await retryAs(company.sara)).toEqual({ status: 'window_closed' });
});

it("is not undone when the first try's failure is reported again", async () => {
  const { server, company, reply, receipt, onHerPhone, replies } = await aChannelWithQuestion();
  const key = await reply();
  const [{ id, tracking }] = onHerPhone();
  const reportFailure = () => receipt('failed', { id, tracking, errorCode: META.outage });
  await reportFailure();
  await redeliver(server, company.sara, key);

  await reportFailure();

  expect(await replies()).toMatchObject([{ deliveryState: 'sent' }]);
});
