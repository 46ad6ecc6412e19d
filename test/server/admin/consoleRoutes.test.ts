import { aTestServer } from '../../support/testServer';

it('adds the closing slash without losing the path prefix', async () => {
  const { webUrl } = await aTestServer();

  const response = await fetch(`${webUrl}/console`, { redirect: 'manual' });

  expect(new URL(response.headers.get('location'), response.url).href).toBe(`${webUrl}/console/`);
});

it('hands out the public settings and no others', async () => {
  const { webUrl, server } = await aTestServer();

  const response = await fetch(`${webUrl}/console/settings.json`);

  expect(await response.json()).toEqual({
    projectId: server.projectId,
    region: server.region,
    apiKey: server.webApiKey,
  });
});

it('allows only its own scripts, and no page to frame it', async () => {
  const { webUrl } = await aTestServer();

  const response = await fetch(`${webUrl}/console/`);

  expect(response.headers.get('content-security-policy').split('; ')).toEqual(
    expect.arrayContaining(["default-src 'none'", "script-src 'self'", "frame-ancestors 'none'"]),
  );
});
