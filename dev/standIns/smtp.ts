// A mail server that keeps what it is sent, for the desk's mailbox.
import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

import type { Mail } from '../../functions/src/signIn/mailer';
import { LOOPBACK } from '../addresses';

export interface SmtpStandIn {
  url: string;
  /** Oldest first. */
  mailbox: Mail[];
  close(): Promise<void>;
}

export async function startSmtpStandIn(port: number): Promise<SmtpStandIn> {
  const mailbox: Mail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo) {
          mailbox.push({ to: address, subject, text });
        }
        done();
      }, done);
    },
  });
  const listener = smtp.listen(port, LOOPBACK);
  await once(listener, 'listening');
  return {
    url: `smtp://${LOOPBACK}:${(listener.address() as AddressInfo).port}`,
    mailbox,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
