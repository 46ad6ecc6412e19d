// The desk: one page from which to play the customer, read the mail and find the test logins.
import express from 'express';

import { BACKEND_PORTS, FUNCTIONS_URL, WEBHOOK_URL } from '../addresses';
import { runSweep } from '../backend/functions';
import { dealerSiteRoutes } from '../dealerSite/routes';
import { serve, type Served } from '../serve';
import { DEV_SETTINGS } from '../settings';
import type { SmtpStandIn } from '../standIns/smtp';
import type { WhatsAppStandIn } from '../standIns/whatsapp';
import type { DemoTenant } from './contract';
import { customerRoutes } from './customerRoutes';
import { pageRoutes } from './pageRoutes';

interface DeskParts {
  smtp: Pick<SmtpStandIn, 'mailbox'>;
  whatsapp: WhatsAppStandIn;
  tenants: DemoTenant[];
}

/** It starts last, so an answer from it means that everything else is ready. */
export async function startDesk(
  { smtp, whatsapp, tenants }: DeskParts,
  port = BACKEND_PORTS.desk,
): Promise<Served> {
  const demo = {
    functionsUrl: FUNCTIONS_URL,
    webhookUrl: WEBHOOK_URL,
    appSecret: DEV_SETTINGS.whatsapp.appSecret,
    tenants,
  };
  const app = express()
    .get('/api/demo', (_request, response) => response.json(demo))
    .get('/api/mail', (_request, response) => response.json(smtp.mailbox))
    .get('/api/whatsapp', (_request, response) => response.json(whatsapp.accepted))
    .post('/api/sweep', async (_request, response) => {
      await runSweep();
      response.json({ status: 'done' });
    })
    .use('/api/customer', customerRoutes(whatsapp))
    .use('/dealer', dealerSiteRoutes())
    .use(await pageRoutes());
  return serve(app, port);
}
