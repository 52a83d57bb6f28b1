import {once} from 'node:events';
import type {AddressInfo, Socket} from 'node:net';
import type {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import {SMTPServer, type SMTPServerSession} from 'smtp-server';
import {FaultSwitch} from './fault-switch';

interface ReceivedMail {
  /** The Message-ID. */
  id: string;
  to: string;
  subject: string;
  text: string;
  receivedAt: string;
}

const HOST = '127.0.0.1';

/** An SMTP server that delivers to a list, oldest first. Like a real mailbox, it keeps one copy of a Message-ID. */
export async function startMailbox() {
  const faults = new FaultSwitch();
  const messages: ReceivedMail[] = [];
  const socketsByPort = new Map<number | undefined, Socket>();

  async function receive(
    stream: Readable,
    {envelope, remotePort}: SMTPServerSession,
  ) {
    const {mode} = faults;
    const {
      messageId: id = '',
      subject = '',
      text = '',
    } = await PostalMime.parse(await buffer(stream));
    if (!messages.some(message => message.id === id)) {
      const to = envelope.rcptTo.map(({address}) => address).join();
      messages.push({
        id,
        to,
        subject,
        text,
        receivedAt: new Date().toISOString(),
      });
    }
    if (mode === 'reply-lost') {
      socketsByPort.get(remotePort)?.destroy();
    } else if (mode === 'slow') {
      await faults.dawdle();
    }
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect({remotePort}, greet) {
      const mode = faults.admit();
      if (mode === 'down') {
        socketsByPort.get(remotePort)?.destroy();
      } else {
        greet(mode === 'refusing' ? new Error('No mail is accepted') : null);
      }
    },
    onData: (stream, session, answer) =>
      void receive(stream, session).then(() => answer(), answer),
  });
  // A sender that times out resets its connection, which is no fault of the mailbox.
  smtp.on('error', () => {});
  smtp.server.on('connection', socket => {
    const {remotePort} = socket;
    socketsByPort.set(
      remotePort,
      socket.once('close', () => socketsByPort.delete(remotePort)),
    );
  });
  await once(smtp.listen(0, HOST), 'listening');

  return Object.assign(faults, {
    url: `smtp://${HOST}:${(smtp.server.address() as AddressInfo).port}`,
    messages,
    to: (address: string) => messages.filter(({to}) => to === address),
    stop: () => new Promise<void>(resolve => smtp.close(resolve)),
  });
}

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;
