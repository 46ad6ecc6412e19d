import express from 'express';

import { serve } from '../../../dev/serve';
import { createWhatsAppApi } from './api';

it("does not send the token to a file's address outside Meta", async () => {
  const visit = jest.fn((_request, response) => response.end());
  const elsewhere = await serve(visit, 0);
  const file = { url: elsewhere.url, mime_type: 'image/png', file_size: 1 };
  const meta = await serve(
    express().use((_request, response) => response.json(file)),
    0,
  );
  const api = createWhatsAppApi({ baseUrl: meta.url, version: 'v26.0' });

  const result = await api.download({ id: '1', accessToken: 'token' }, '7').catch((error) => error);
  await Promise.all([meta.close(), elsewhere.close()]);

  expect(result).toMatchObject({ fault: 131052 });
  expect(visit).not.toHaveBeenCalled();
});
