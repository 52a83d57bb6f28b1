import {createHttpBackend} from '@tsumoreshi/app/src/services/http-backend.service';
import {dayInJapan} from '@tsumoreshi/core/dates';
import type {FastifyPluginAsync} from 'fastify';
import {z} from 'zod';
import {fillSampleBook} from '../books/sample-book';
import {TEST_CARDS} from '../partners/test-cards';
import type {Stack} from '../stack/start-stack';
import {SAMPLE_PRODUCTS} from './sample-products';

const MAILS_SHOWN = 30;

const todaySchema = z.object({today: z.iso.date().nullable()});
const memberSchema = z.object({accessToken: z.string()});

const readState = ({clock, mailbox}: Stack) => ({
  nowMs: clock.now().getTime(),
  mails: mailbox.messages
    .slice(-MAILS_SHOWN)
    .reverse()
    .map(mail => ({...mail, code: /\b\d{6}\b/.exec(mail.text)?.[0]})),
  cards: TEST_CARDS.map(({number, rejection}) => ({
    number,
    note: rejection ? `Rejected: ${rejection.en}` : 'Accepted',
  })),
  products: Object.values(SAMPLE_PRODUCTS),
});

export type PanelState = ReturnType<typeof readState>;

export const panelRoutes: FastifyPluginAsync<{stack: Stack}> = async (
  server,
  {stack},
) => {
  server.get('/dev/state', async () => readState(stack));

  server.post('/dev/sample-book', async ({body}, reply) => {
    const {data} = memberSchema.safeParse(body);
    if (!data) {
      return reply.code(400).send("Give the member's accessToken.");
    }
    const current = async () => data.accessToken;
    const api = createHttpBackend({baseUrl: stack.url}).forMember({
      current,
      renew: current,
    });
    return {filled: await fillSampleBook(api, dayInJapan(stack.clock.now()))};
  });

  server.put('/dev/today', async ({body}, reply) => {
    const {data} = todaySchema.safeParse(body);
    if (!data) {
      return reply.code(400).send('Give today as YYYY-MM-DD, or null.');
    }
    stack.clock.setToday(data.today);
    return readState(stack);
  });
};
