import {once} from 'node:events';
import {connect} from 'node:net';
import {startMailbox} from './mailbox';

async function beginMail(mailbox) {
  const {hostname, port} = new URL(mailbox.url);
  const socket = connect(Number(port), hostname);
  await once(socket, 'data');
  for (const command of [
    'HELO sender',
    'MAIL FROM:<app@example.com>',
    'RCPT TO:<hanako@example.com>',
    'DATA',
  ]) {
    socket.write(`${command}\r\n`);
    await once(socket, 'data');
  }
  return socket;
}

test('a sender that is killed in mid-message costs only that message', async () => {
  const mailbox = await startMailbox();
  const killed = await beginMail(mailbox);
  await once(killed.end('Subject: Half'), 'close');

  const next = await beginMail(mailbox);
  next.write('Subject: Whole\r\n\r\nHello\r\n.\r\n');
  await once(next, 'data');
  next.destroy();
  await mailbox.stop();

  expect(mailbox.messages).toMatchObject([{subject: 'Whole'}]);
});
