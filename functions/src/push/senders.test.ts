import { Provider } from '@parse/node-apn';
import { generateKeyPairSync } from 'node:crypto';

import { createPushSender } from './sender';

const PUSH = {
  title: 'Nadia',
  body: 'Hello',
  tag: 'chat',
  loudness: 'alert',
  data: { userId: 'sara', conversationId: 'chat' },
};

describe('to Android', () => {
  const PHONE = { id: 'phone', route: 'fcm', token: 'abc' };

  it('files a silent push on its own channel, in place of the last', async () => {
    const send = jest.fn();

    await createPushSender({ send }, null).send(PHONE, { ...PUSH, loudness: 'silent' });

    expect(send.mock.calls[0][0].android.notification).toEqual({
      tag: 'chat',
      channelId: 'updates',
    });
  });

  it('tries once more after an internal error', async () => {
    const send = jest.fn().mockRejectedValueOnce({ code: 'messaging/internal-error' });

    expect(await createPushSender({ send }, null).send(PHONE, PUSH)).toBe('sent');
  });

  it('reports a dead token', async () => {
    const send = jest
      .fn()
      .mockRejectedValue({ code: 'messaging/registration-token-not-registered' });

    expect(await createPushSender({ send }, null).send(PHONE, PUSH)).toBe('gone');
  });
});

describe('to an iPhone', () => {
  const PHONE = { id: 'phone', route: 'apns', token: 'abc' };
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const SETTINGS = {
    key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    keyId: 'KEY',
    teamId: 'TEAM',
    bundleId: 'app.miftah',
  };
  const appleAnswers = (...failed) =>
    jest.spyOn(Provider.prototype, 'send').mockResolvedValue({ sent: [], failed });

  afterEach(() => jest.restoreAllMocks());

  it('sends a silent push without sound, with its data where the app reads it', async () => {
    const send = appleAnswers();

    await createPushSender(null, SETTINGS).send(PHONE, { ...PUSH, loudness: 'silent' });

    expect(JSON.parse(send.mock.calls[0][0].compile())).toEqual({
      aps: {
        alert: { title: 'Nadia', body: 'Hello' },
        'thread-id': 'chat',
        'interruption-level': 'passive',
      },
      body: PUSH.data,
    });
  });

  it('reports a dead token', async () => {
    appleAnswers({ status: 410, response: { reason: 'Unregistered' } });

    expect(await createPushSender(null, SETTINGS).send(PHONE, PUSH)).toBe('gone');
  });

  it('keeps a token that may only be for the other environment', async () => {
    appleAnswers({ status: 400, response: { reason: 'BadDeviceToken' } });

    await expect(createPushSender(null, SETTINGS).send(PHONE, PUSH)).rejects.toThrow(
      'BadDeviceToken',
    );
  });

  it('names the settings that it lacks', async () => {
    await expect(createPushSender(null, null).send(PHONE, PUSH)).rejects.toThrow('apns.keyId');
  });
});
