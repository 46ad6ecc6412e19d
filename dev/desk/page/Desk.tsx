import type { ReactElement } from 'react';

import { PREVIEW_URL, WEB_URL } from '../../addresses';
import type { DemoTenant } from '../contract';
import { useLive } from './api';
import { CustomerPhone } from './customer/CustomerPhone';
import { DealerSites } from './DealerSites';
import { FirstSteps } from './FirstSteps';
import { Logins } from './Logins';
import { Mailbox } from './Mailbox';
import { NewTabLink } from './NewTabLink';
import { Sweep } from './Sweep';

export function Desk(): ReactElement {
  const { data, isError } = useLive<{ tenants: DemoTenant[] }>('demo');
  return (
    <>
      <header className="top">
        <h1>
          miftah <span>desk</span>
        </h1>
        <nav className="pills">
          <NewTabLink href={PREVIEW_URL}>App preview</NewTabLink>
          <NewTabLink href={`${WEB_URL}/console/`}>Console</NewTabLink>
        </nav>
      </header>
      <main>
        {isError && (
          <p className="problem" role="alert">
            The back end does not answer. Start it with <code>npm run dev</code>.
          </p>
        )}
        {data && (
          <>
            <FirstSteps email={data.tenants[0]?.users[0]?.email} />
            <div className="columns">
              <CustomerPhone tenants={data.tenants} />
              <div className="stack">
                <Mailbox />
                <DealerSites tenants={data.tenants} />
                <Sweep />
              </div>
              <Logins tenants={data.tenants} />
            </div>
          </>
        )}
      </main>
    </>
  );
}
