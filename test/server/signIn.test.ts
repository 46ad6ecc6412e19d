import { startSmtpStandIn } from '../../dev/standIns/smtp';
import { MINUTE_MS } from '../../domain/durations';
import { requestCodeSchema, verifyCodeSchema } from '../../domain/signIn';
import { requireCaller } from '../../functions/src/access';
import { requestCode, verifyCode } from '../../functions/src/signIn/codes';
import { createSmtpMailer } from '../../functions/src/signIn/mailer';
import { aTestServer } from '../support/testServer';

async function signInDesk() {
  const world = await aTestServer();
  const { server, company, mailbox } = world;
  const { email } = company.sara;
  const lastCode = () => mailbox.at(-1).text.match(/\d{6}/)[0];
  const verify = (code: string) => verifyCode(server, verifyCodeSchema.parse({ email, code }));
  return {
    ...world,
    email,
    lastCode,
    verify,
    request: (input = {}) =>
      requestCode(server, requestCodeSchema.parse({ email, ...input }), 'caller'),
    guessWrong: () => verify(lastCode() === '000000' ? '000001' : '000000'),
  };
}

async function repeat(times: number, step: () => Promise<unknown>) {
  for (let done = 0; done < times; done += 1) await step();
}

describe('asking for a code', () => {
  it('mails nothing to an unknown address', async () => {
    const { request, mailbox } = await signInDesk();

    expect(await request({ email: 'nobody@dune.example' })).toEqual({ status: 'unknown_email' });
    expect(mailbox).toEqual([]);
  });

  it('treats a deactivated person as unknown', async () => {
    const { request, company } = await signInDesk();
    await company.changeUser(company.sara, { active: false });

    expect(await request()).toEqual({ status: 'unknown_email' });
  });

  it('mails nothing to an address that someone put on their own Auth user', async () => {
    const { request, server, company } = await signInDesk();
    await server.auth.updateUser(company.sara.id, { email: 'sara@home.example' });

    expect(await request({ email: 'sara@home.example' })).toEqual({ status: 'unknown_email' });
  });

  it('ignores case and spaces in the address', async () => {
    const { request, email } = await signInDesk();

    expect(await request({ email: ` ${email.toUpperCase()} ` })).toEqual({ status: 'sent' });
  });

  it('sends Arabic mail intact over SMTP', async () => {
    const { request, server, email } = await signInDesk();
    const smtp = await startSmtpStandIn(0);
    server.mailer = createSmtpMailer({ url: smtp.url, from: 'codes@miftah.example' });

    await request({ language: 'ar' });
    await smtp.close();

    expect(smtp.mailbox).toEqual([
      { to: email, subject: 'رمز الدخول إلى مفتاح', text: expect.stringMatching(/\d{6}/) },
    ]);
  });

  it('stops after five unused codes for one address', async () => {
    const { request, mailbox } = await signInDesk();
    await repeat(5, request);

    expect(await request()).toEqual({ status: 'too_many_requests' });
    expect(mailbox).toHaveLength(5);
  });

  it('starts again a quarter of an hour later', async () => {
    const { request, clock } = await signInDesk();
    await repeat(5, request);
    clock.advance(15 * MINUTE_MS);

    expect(await request()).toEqual({ status: 'sent' });
  });

  it('stops a caller after a hundred addresses', async () => {
    const { request } = await signInDesk();
    const unknown = () => request({ email: 'nobody@dune.example' });
    await repeat(99, unknown);

    expect([await unknown(), await unknown()]).toEqual([
      { status: 'unknown_email' },
      { status: 'too_many_requests' },
    ]);
  });
});

describe('a code', () => {
  it('gives a token when typed in Arabic digits', async () => {
    const { request, verify, lastCode } = await signInDesk();
    await request();

    const result = await verify(lastCode().replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]));

    expect(result).toEqual({ status: 'verified', token: expect.any(String) });
  });

  it('gives someone who signs in for the first time their company and role as claims', async () => {
    const { request, verify, lastCode, server, company } = await signInDesk();
    await server.auth.deleteUser(company.sara.id);
    await request();

    await verify(lastCode());

    const { customClaims } = await server.auth.getUser(company.sara.id);
    expect(customClaims).toEqual({ tenantId: company.tenantId, role: 'staff' });
  });

  it('is stored only as a hash', async () => {
    const { request, server } = await signInDesk();
    await request();

    const { docs } = await server.db.collection('signInCodes').get();

    expect(docs[0].data()).toEqual({
      hash: expect.stringMatching(/^[0-9a-f]{32}$/),
      expiresAt: expect.anything(),
      wrongTries: 0,
    });
  });

  it('works once', async () => {
    const { request, verify, lastCode } = await signInDesk();
    await request();
    await verify(lastCode());

    expect(await verify(lastCode())).toEqual({ status: 'expired' });
  });

  it('expires after ten minutes', async () => {
    const { request, verify, lastCode, clock } = await signInDesk();
    await request();
    clock.advance(10 * MINUTE_MS);

    expect(await verify(lastCode())).toEqual({ status: 'expired' });
  });

  it.each([
    [4, 'verified'],
    [5, 'locked'],
  ])('after %d wrong tries is %s', async (tries, status) => {
    const { request, verify, lastCode, guessWrong } = await signInDesk();
    await request();
    await repeat(tries, guessWrong);

    expect(await verify(lastCode())).toMatchObject({ status });
  });
});

describe('a caller', () => {
  it('has the stored role, whatever their token still says', async () => {
    const { server, company } = await aTestServer();

    const caller = await requireCaller(server, {
      uid: company.sara.id,
      tenantId: company.tenantId,
      role: 'admin',
    });

    expect(caller.role).toBe('staff');
  });

  it('is refused once deactivated', async () => {
    const { server, company } = await aTestServer();
    await company.changeUser(company.sara, { active: false });

    const call = requireCaller(server, {
      uid: company.sara.id,
      tenantId: company.tenantId,
      role: 'staff',
    });

    await expect(call).rejects.toMatchObject({ code: 'permission-denied' });
  });
});
