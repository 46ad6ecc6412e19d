import type { ReactElement } from 'react';

import { DESK_URL } from '../../addresses';
import type { DemoTenant } from '../contract';
import { Card } from './Card';
import { NewTabLink } from './NewTabLink';

export function DealerSites({ tenants }: { tenants: DemoTenant[] }): ReactElement {
  return (
    <Card title="Web chat" hint="Each showroom’s own site, with the widget on it.">
      <ul>
        {tenants.flatMap((tenant) =>
          tenant.locations.map((location) => {
            // In full, because the companies allow this origin and not `localhost`.
            const url = `${DESK_URL}/dealer/${tenant.id}/${location.id}`;
            return (
              <li key={url} className="row">
                <div>
                  <p>{location.name}</p>
                  <p className="second">{tenant.name}</p>
                </div>
                <NewTabLink href={url}>English</NewTabLink>
                <NewTabLink href={`${url}?lang=ar`} lang="ar">
                  العربية
                </NewTabLink>
              </li>
            );
          }),
        )}
      </ul>
    </Card>
  );
}
