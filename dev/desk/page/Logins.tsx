import type { ReactElement } from 'react';

import { PREVIEW_URL } from '../../addresses';
import type { DemoTenant } from '../contract';
import { Card } from './Card';
import { CopyButton } from './CopyButton';
import { NewTabLink } from './NewTabLink';

export function Logins({ tenants }: { tenants: DemoTenant[] }): ReactElement {
  return (
    <Card
      title="Test logins"
      hint="Open shows the preview already signed in. Admins can also use the console."
    >
      {tenants.map(({ id, name, users }) => (
        <div key={id}>
          <h3>{name}</h3>
          <ul>
            {users.map((user) => (
              <li key={user.id} className="row">
                <div>
                  <p>{user.email}</p>
                  <p className="second capitalised">
                    {user.role} · {user.locationId}
                  </p>
                </div>
                <CopyButton text={user.email} />
                <NewTabLink
                  href={`${PREVIEW_URL}/?as=${user.id}`}
                  aria-label={`Open as ${user.displayName}`}
                >
                  Open
                </NewTabLink>
              </li>
            ))}
          </ul>
        </div>
      ))}
    </Card>
  );
}
