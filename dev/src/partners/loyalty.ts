import {createHash, randomUUID} from 'node:crypto';
import {createServer} from 'node:http';
import {z} from 'zod';
import {FaultSwitch} from './fault-switch';
import {jsonPartner, recordOnce} from './json-partner';
import {listen, type Address} from './listen';
import {languageOf, sendPage} from './page';
import {newTestCard, rejectionOf} from './test-cards';

const linkSchema = z.strictObject({
  accountId: z.string().min(1),
  cardNumber: z.string().regex(/^\d{16}$/),
});
const creditSchema = z.strictObject({
  cardReference: z.string().min(1),
  points: z.int().min(1),
});

const NEW_CARD = {
  ja: {
    title: 'カードを発行しました',
    lead: 'アプリに戻って、この番号を入力してください。',
  },
  en: {
    title: 'Your new card',
    lead: 'Go back to the app and enter this number.',
  },
};

// Derived from the number, so that a kept database still knows its cards after a restart.
const referenceOf = (cardNumber: string) =>
  `card-${createHash('sha256').update(cardNumber).digest('hex').slice(0, 20)}`;

/** The loyalty programme: links cards, credits points, and issues a card on its registration page. */
export async function startLoyalty(address: Address) {
  const faults = new FaultSwitch();
  const apiKey = randomUUID();
  const credits: (z.infer<typeof creditSchema> & {key: string})[] = [];
  const api = jsonPartner(faults, apiKey, {
    '/card-links': (body, request) => {
      const {cardNumber} = linkSchema.parse(body);
      const rejection = rejectionOf(cardNumber);
      return rejection
        ? [422, {reason: rejection[languageOf(request)]}]
        : [200, {cardReference: referenceOf(cardNumber)}];
    },
    '/credits': recordOnce(creditSchema, credits),
  });
  const server = createServer((request, response) => {
    if (request.url?.startsWith('/register')) {
      const language = languageOf(request);
      const number = newTestCard().replace(/\d{4}(?=\d)/g, '$& ');
      sendPage(response, language, {
        ...NEW_CARD[language],
        html: `<p class="card">${number}</p>`,
      });
    } else {
      void api(request, response);
    }
  });
  const listening = await listen(server, address);
  return Object.assign(faults, listening, {
    apiKey,
    registrationUrl: `${listening.url}/register`,
    credits,
    referenceOf,
  });
}
