import {randomUUID} from 'node:crypto';
import type {AddressInfo} from 'node:net';
import type {Product} from '@tsumoreshi/core/api/products';
import {ProductsService} from '@tsumoreshi/server/src/book/products/products.service';
import {createServer} from '@tsumoreshi/server/src/create-server';
import {DELETION_REDIRECT_PATH} from '@tsumoreshi/server/src/pages/deletion.controller';
import {createSmtpMailer} from '@tsumoreshi/server/src/platform/mail/mailer';
import {
  PHONE_REDIRECT_URI,
  readSettings,
  type Environment,
} from '@tsumoreshi/server/src/platform/settings/settings';
import {DataSource} from 'typeorm';
import {startLoyalty} from '../partners/loyalty';
import {startMailbox} from '../partners/mailbox';
import {PROGRAMME_NAME} from '../partners/page';
import {startReview} from '../partners/review';
import {startSignIn} from '../partners/sign-in/sign-in-service';
import {backUp} from './back-up';
import {createMovableClock, type MovableClock} from './movable-clock';
import {keptStores, throwawayStores} from './stores';
import {openSession, walkSignIn} from './walk-sign-in';

export interface StackOptions {
  /** Keeps photos and secrets in this directory, and uses the dev database. Otherwise nothing outlives `stop`. */
  keepIn?: string;
  /** Both listened on and written into addresses. Loopback unless given. */
  host?: string;
  /** Of the parts that a phone reaches. Free ports unless given. */
  ports?: {server?: number; signIn?: number; loyalty?: number};
  /** Besides the phone's own. */
  redirectUris?: string[];
  /** The server's variables, laid over the stack's. */
  settings?: Environment;
  clock?: MovableClock;
  /** Takes the server's whole log. With neither this nor LOG_LEVEL, a kept stack prints errors and others nothing. */
  logStream?: {write(line: string): void};
}

interface Part {
  stop(): Promise<unknown>;
}

// Several stacks must fit PostgreSQL's 100 connections, and all their calls come from one address.
const SIZES: Environment = {
  DATABASE_POOL_SIZE: '6',
  JOB_CONCURRENCY: '3',
  RATE_LIMIT_SIGN_IN: '1000000',
  RATE_LIMIT_CARD_LINK: '1000000',
  RATE_LIMIT_LOOK_UP: '1000000',
  RATE_LIMIT_UPLOAD: '1000000',
  RATE_LIMIT_INVITATION: '1000000',
};

async function startParts(
  options: StackOptions,
  started: <P extends Part>(part: P) => P,
) {
  const {
    keepIn,
    host = '127.0.0.1',
    ports = {},
    clock = createMovableClock(),
    logStream,
  } = options;
  const redirectUris = [PHONE_REDIRECT_URI, ...(options.redirectUris ?? [])];

  const stores = started(
    await (keepIn ? keptStores(keepIn) : throwawayStores()),
  );
  const mailbox = started(await startMailbox());
  const loyalty = started(await startLoyalty({host, port: ports.loyalty}));
  const review = started(await startReview({host: '127.0.0.1'}));
  const partnerMailer = createSmtpMailer(
    {url: mailbox.url, from: `${PROGRAMME_NAME} <id@midori.example>`},
    30_000,
  );
  const signIn = started(
    await startSignIn({host, port: ports.signIn}, partnerMailer, redirectUris),
  );

  const quietLevel = keepIn ? 'error' : 'silent';
  const environment = {
    ...stores.variables,
    ...SIZES,
    HOST: host,
    PORT: String(ports.server ?? 0),
    LOG_LEVEL: logStream ? 'info' : quietLevel,
    OIDC_ISSUER: signIn.url,
    OIDC_CLIENT_ID: signIn.clientId,
    OIDC_CLIENT_SECRET: signIn.clientSecret,
    OIDC_REDIRECT_URIS: redirectUris.join(),
    LOYALTY_URL: loyalty.url,
    LOYALTY_API_KEY: loyalty.apiKey,
    LOYALTY_NAME: PROGRAMME_NAME,
    CARD_REGISTRATION_URL: loyalty.registrationUrl,
    REVIEW_URL: review.url,
    REVIEW_API_KEY: review.apiKey,
    REVIEW_NAME: 'Kaimono Review',
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'つもレシ <no-reply@tsumoreshi.example>',
    CONTACT_EMAIL: 'help@tsumoreshi.example',
    ...options.settings,
  } satisfies Environment;
  const settings = readSettings(environment);
  const server = await createServer({settings, clock, logStream});
  started({stop: () => server.close()});
  await server.listen(settings.port, settings.host);
  const url = `http://${host}:${(server.getHttpServer().address() as AddressInfo).port}`;
  if (environment.OIDC_REDIRECT_URIS === redirectUris.join()) {
    // The deletion page's address is known only now that the server has its port.
    for (const allowed of [redirectUris, settings.signIn.redirectUris]) {
      allowed.push(url + DELETION_REDIRECT_PATH);
    }
  }
  const authorise = (email = `${randomUUID()}@example.com`) =>
    walkSignIn(url, mailbox, email);

  return {
    url,
    databaseUrl: settings.database.url,
    mediaDirectory: environment.MEDIA_DIRECTORY,
    /** The variables that start another server process on the same data and partners. */
    environment,
    /** The Nest application, whose `get(DataSource)` reaches the database. */
    server,
    clock,
    mailbox,
    loyalty,
    review,
    loadProducts: (products: readonly Product[]) =>
      server.get(ProductsService).load(products),
    backUp: () => backUp(server.get(DataSource)),
    authorise,
    /** A new member, unless the address has signed in before. */
    signIn: async (email?: string) => openSession(url, await authorise(email)),
  };
}

/** The real server with stand-in partners around it, for development, tests and benchmarks. */
export async function startStack(options: StackOptions = {}) {
  const parts: Part[] = [];
  async function stop(): Promise<void> {
    for (const part of parts.splice(0).reverse()) {
      await part.stop();
    }
  }
  try {
    const stack = await startParts(options, part => {
      parts.push(part);
      return part;
    });
    return {...stack, stop};
  } catch (error) {
    await stop();
    throw error;
  }
}

export type Stack = Awaited<ReturnType<typeof startStack>>;
