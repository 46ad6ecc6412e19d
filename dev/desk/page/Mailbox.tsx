import type { ReactElement } from 'react';

import { useLive } from './api';
import { Card } from './Card';
import { CopyButton } from './CopyButton';

const MAILS_SHOWN = 3;

export function Mailbox(): ReactElement {
  const { data: mailbox = [] } = useLive<{ to: string; text: string }[]>('mail');
  const newestFirst = mailbox.slice(-MAILS_SHOWN).reverse();
  return (
    <Card title="Mailbox" hint="The latest mail from the server, newest first.">
      {mailbox.length === 0 && (
        <p className="empty">No mail yet. Ask for a code on the sign-in screen.</p>
      )}
      <ul aria-live="polite">
        {newestFirst.map(({ to, text }, index) => {
          const code = /\b\d{6}\b/.exec(text)?.[0];
          return (
            <li key={mailbox.length - index} className="row mail">
              <div>
                <p className="second">{to}</p>
                {code ? <p className="code">{code}</p> : <p dir="auto">{text}</p>}
              </div>
              {code && <CopyButton text={code} />}
            </li>
          );
        })}
      </ul>
    </Card>
  );
}
