import * as fc from 'fast-check';

import { hoursBefore, NOW } from '../../test/support/builders';
import { anOutboxPhone, aRunningOutbox, type Fault } from '../../test/support/outbox';
import { RETRY_AFTER_MS } from './outboxWorker';

const settle = () => jest.advanceTimersByTimeAsync(0);
const passRetries = (count = 1) => jest.advanceTimersByTimeAsync(count * RETRY_AFTER_MS);

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});
afterEach(() => jest.clearAllTimers());

describe('sending', () => {
  it('stores a reply and keeps nothing of it on the phone', async () => {
    const { server, storage, queue } = await aRunningOutbox();

    await queue('one');
    await settle();

    expect(server.ids()).toEqual(['one']);
    expect(storage.items.size).toBe(0);
  });

  it('waits while offline, and sends as soon as the network returns', async () => {
    const { server, queue, setOnline } = await aRunningOutbox();
    setOnline(false);
    await queue('one');
    await passRetries();
    expect(server.ids()).toEqual([]);

    setOnline(true);
    await settle();

    expect(server.ids()).toEqual(['one']);
  });

  it('lets no reply overtake one whose request was lost', async () => {
    const { server, queue } = await aRunningOutbox();
    server.faults = ['requestLost', 'requestLost', 'requestLost'];

    await queue('one');
    await queue('two');
    await passRetries(3);

    expect(server.ids()).toEqual(['one', 'two']);
  });

  it('does not hold one chat up for another', async () => {
    const { server, queue, outbox } = await aRunningOutbox();
    server.faults = ['hangs'];

    await queue('stuck');
    await queue('free', { conversationId: 'other' });
    await settle();

    expect(outbox().entries).toMatchObject([{ id: 'stuck' }]);
  });

  it('counts a refused repeat as stored when only the first answer was lost', async () => {
    const { server, queue, outbox } = await aRunningOutbox();
    server.faults = ['answerLost'];

    await queue('one');
    await passRetries();

    expect(server.ids()).toEqual(['one']);
    expect(outbox().entries).toEqual([]);
  });

  it('sends nothing that the phone could not save', async () => {
    const { server, storage, queue } = await aRunningOutbox();
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Database full'));

    await expect(queue('one')).rejects.toThrow('Database full');
    await passRetries();

    expect(server.ids()).toEqual([]);
  });

  it('keeps the order across a restart, though the clock was put back', async () => {
    const phone = await aRunningOutbox();
    phone.setOnline(false);
    await phone.queue('first');
    await phone.kill();
    jest.setSystemTime(hoursBefore(new Date(), 1));
    await (await phone.launch()).queue('after');

    phone.setOnline(true);
    await settle();

    expect(phone.server.ids()).toEqual(['first', 'after']);
  });

  it('stores every reply once and in order, through any faults and restarts', async () => {
    const faults = fc.array(fc.constantFrom<Fault>('none', 'requestLost', 'answerLost', 'hangs'));
    const steps = fc.array(
      fc.constantFrom('reply', 'photo', 'restart', 'offline', 'online', 'wait'),
      { minLength: 10, maxLength: 30 },
    );

    await fc.assert(
      fc.asyncProperty(faults, steps, async (plannedFaults, plannedSteps) => {
        const phone = anOutboxPhone();
        phone.server.faults = [...plannedFaults];
        let app = await phone.launch();
        const written: string[] = [];
        for (const [index, step] of plannedSteps.entries()) {
          if (step === 'reply') await app.queue(`${index}`);
          if (step === 'photo') await app.queuePhoto(`${index}`);
          if (step === 'reply' || step === 'photo') written.push(`${index}`);
          if (step === 'restart') app = await app.kill().then(phone.launch);
          if (step === 'offline' || step === 'online') phone.setOnline(step === 'online');
          if (step === 'wait') await passRetries();
        }

        phone.server.faults = [];
        phone.setOnline(true);
        app = await app.kill().then(phone.launch);
        await passRetries();
        await app.kill();

        expect(phone.server.ids()).toEqual(written);
        expect(app.outbox().entries).toEqual([]);
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe('a refusal', () => {
  const closed = { state: 'closed', assigneeId: null, lastCustomerMessageAt: hoursBefore(NOW, 25) };

  it.each([
    ['not_holder', { assigneeId: 'yousef' }],
    ['window_closed', closed],
    ['closed', { ...closed, channel: 'webchat' }],
  ])('keeps the text and gives the reason %s', async (reason, chat) => {
    const { queue, outbox } = await aRunningOutbox(chat);

    await queue('one', { body: 'It is 185,000.' });
    await settle();

    expect(outbox().entries).toMatchObject([{ body: 'It is 185,000.', reason }]);
  });

  it('is no failure until the server has said that it lacks the reply', async () => {
    const { server, queue, outbox } = await aRunningOutbox({ assigneeId: 'yousef' });
    server.lookUp.mockRejectedValue(new Error('No answer'));

    await queue('one');
    await passRetries();

    expect(outbox().entries).toMatchObject([{ reason: null }]);
  });

  it('is not tried again unasked, even after a restart', async () => {
    const { server, queue, kill, launch } = await aRunningOutbox({ assigneeId: 'yousef' });
    await queue('one');
    await settle();

    server.chat.assigneeId = 'sara';
    await kill().then(launch);
    await passRetries();

    expect(server.ids()).toEqual([]);
  });
});

describe('a photo', () => {
  it('is uploaded once, however often its message is written', async () => {
    const { server, upload, queuePhoto } = await aRunningOutbox();
    server.faults = ['requestLost'];

    await queuePhoto('car');
    await passRetries();

    expect(upload).toHaveBeenCalledTimes(1);
    expect(server.stored).toMatchObject([{ imageUrl: '/media/dune/chat/car' }]);
  });

  it('leaves the phone once it is stored', async () => {
    const { folder, queuePhoto } = await aRunningOutbox();

    await queuePhoto('car');
    await settle();

    expect(folder.urisByName.size).toBe(0);
  });

  it('fails when its upload does, and holds up no later reply', async () => {
    const { upload, queue, queuePhoto, outbox } = await aRunningOutbox();
    upload.mockRejectedValue(new Error('500'));

    await queuePhoto('car');
    await queue('text');
    await settle();

    expect(outbox().entries).toMatchObject([{ id: 'car', reason: 'upload_failed' }]);
  });

  it('is uploaded again unasked when the signal was to blame', async () => {
    const { server, upload, queuePhoto } = await aRunningOutbox();
    upload.mockRejectedValueOnce(new Error('No signal'));
    server.lookUp.mockRejectedValueOnce(new Error('No signal'));

    await queuePhoto('car');
    await passRetries();

    expect(server.ids()).toEqual(['car']);
  });
});

describe('draining a chat', () => {
  it('succeeds once everything in it is stored', async () => {
    const { server, queue, queuePhoto, drain } = await aRunningOutbox();
    await queuePhoto('car');
    await queue('text');

    expect(await drain()).toBe(true);
    expect(server.ids()).toEqual(['car', 'text']);
  });

  it('fails when a reply cannot be sent', async () => {
    const { queue, drain, setOnline } = await aRunningOutbox();
    setOnline(false);
    await queue('one');

    expect(await drain()).toBe(false);
  });
});
