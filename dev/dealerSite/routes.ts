import { Router } from 'express';

import { DUNE_MOTORS } from '../demo/duneMotors';
import { PEARL_AUTO } from '../demo/pearlAuto';
import { dealerPage } from './page';

export function dealerSiteRoutes(): Router {
  const router = Router().get('/styles.css', (_request, response) =>
    response.sendFile('styles.css', { root: __dirname }),
  );
  for (const company of [DUNE_MOTORS, PEARL_AUTO]) {
    for (const showroom of company.locations) {
      router.get(`/${company.tenant.id}/${showroom.id}`, ({ query }, response) =>
        response.send(dealerPage(company, showroom, query.lang === 'ar' ? 'ar' : 'en')),
      );
    }
  }
  return router;
}
