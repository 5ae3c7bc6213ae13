import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { Mail } from './devContracts';

const MAX_MAIL_COUNT = 200;

export interface MailInbox {
  smtpUrl: string;
  /** Newest first. */
  listMail: () => Mail[];
  stop: () => Promise<void>;
}

/** Starts an SMTP server on loopback that keeps the messages it receives and relays none. */
export async function startMailInbox(): Promise<MailInbox> {
  let messages: Mail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback): void {
      const to = session.envelope.rcptTo.map(recipient => recipient.address).join(', ');
      buffer(stream)
        .then(source => PostalMime.parse(source))
        .then(({ subject = '', text = '' }) => {
          messages = [{ to, subject, text, receivedAt: Date.now() }, ...messages].slice(0, MAX_MAIL_COUNT);
          callback();
        }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    listMail: () => messages,
    stop: () => new Promise(resolve => smtpServer.close(() => resolve())),
  };
}
