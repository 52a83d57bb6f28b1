import {startMailbox} from '@tsumoreshi/dev/src/partners/mailbox';
import {createSmtpMailer} from './mailer';

const MAIL = {
  key: 'one',
  to: 'hana@example.com',
  subject: 'お知らせ',
  text: '本文\n.\n続き',
};

let mailbox;
beforeEach(async () => {
  mailbox = await startMailbox();
});
afterEach(() => mailbox.stop());

const mailerAt = url =>
  createSmtpMailer({url, from: 'つもレシ <no-reply@book.example>'}, 20_000);

test('a mail goes to its one address, whole, under an id made from its key', async () => {
  await mailerAt(mailbox.url).send({
    ...MAIL,
    subject: 'お知らせ\r\nBcc: other@example.com',
  });
  expect(mailbox.messages).toMatchObject([
    {
      id: '<one@book.example>',
      to: MAIL.to,
      subject: 'お知らせ Bcc: other@example.com',
      text: expect.stringMatching(/本文\s+\.\s+続き/),
    },
  ]);
});

test('nothing is sent in the clear to a host that is not known to be private', async () => {
  // The same mailbox, which offers no TLS, under a spelling that is not on the private list.
  const url = mailbox.url.replace('127.0.0.1', '[::ffff:127.0.0.1]');
  await expect(mailerAt(url).send(MAIL)).rejects.toMatchObject({code: 'ETLS'});
  expect(mailbox.messages).toEqual([]);
});
