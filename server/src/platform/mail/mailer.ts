import {createTransport} from 'nodemailer';
import {isPrivateHost} from '../settings/setting-types';
import type {Settings} from '../settings/settings';

interface Mail {
  /** Becomes the Message-ID, by which mailboxes drop a copy sent again after a lost reply. */
  key: string;
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export const MAILER = Symbol('Mailer');

export function createSmtpMailer(
  {url, from}: Settings['mail'],
  timeoutMs: number,
): Mailer {
  const transport = createTransport({
    url,
    requireTLS: !isPrivateHost(new URL(url)),
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  const domain = from.replace(/^.*@|>$/g, '');
  return {
    async send({key, to, subject, text}) {
      await transport.sendMail({
        from,
        // As an object, so that the address is never read as a list.
        to: {name: '', address: to},
        messageId: `<${key}@${domain}>`,
        subject,
        text,
      });
    },
  };
}
