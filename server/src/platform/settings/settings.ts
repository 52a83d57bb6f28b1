import {pointRulesSchema} from '@tsumoreshi/core/api/points';
import {z} from 'zod';
import {
  photoSettings,
  photoVariables,
  requirePhotoStore,
} from './photo-settings';
import {list, partnerUrl, proxyAddress, secret, whole} from './setting-types';

export const PHONE_REDIRECT_URI = 'jp.tsumoreshi.app:/signed-in';
export const DATABASE_TIMEOUT_MS = 10_000;

const rules = pointRulesSchema.shape;

const tier = z
  .string()
  .regex(/^\d+\s*:\s*\d+$/, 'Each tier must be written as days:points')
  .transform(pair => {
    const [days = 0, points = 0] = pair.split(':').map(Number);
    return {days, points};
  })
  .pipe(rules.tiers.element);

const tiers = list(tier)
  .refine(
    all => new Set(all.map(({days}) => days)).size === all.length,
    'Two tiers have the same number of days',
  )
  .transform(all => all.toSorted((a, b) => a.days - b.days));

const variables = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Must start with postgresql://'),
  DATABASE_POOL_SIZE: whole.default(10),
  DATABASE_TIMEOUT_MS: whole.default(DATABASE_TIMEOUT_MS),
  ...photoVariables.shape,

  ROLE: z.enum(['api', 'jobs', 'both']).default('both'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: list(proxyAddress).default(['127.0.0.1', '::1']),
  JOB_CONCURRENCY: whole.default(8),
  SHUTDOWN_TIMEOUT_MS: whole.default(25_000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: whole.max(65_535).optional(),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),

  TOKEN_SECRET: secret,
  PREVIOUS_TOKEN_SECRET: secret.optional(),
  CARD_HASH_SECRET: secret,

  OIDC_ISSUER: partnerUrl,
  OIDC_CLIENT_ID: z.string(),
  OIDC_CLIENT_SECRET: z.string(),
  OIDC_REDIRECT_URIS: list(z.url()).default([PHONE_REDIRECT_URI]),
  LOYALTY_URL: partnerUrl,
  LOYALTY_API_KEY: z.string(),
  LOYALTY_NAME: z.string(),
  CARD_REGISTRATION_URL: partnerUrl,
  REVIEW_URL: partnerUrl,
  REVIEW_API_KEY: z.string(),
  REVIEW_NAME: z.string(),
  SMTP_URL: z.url({protocol: /^smtps?$/}),
  MAIL_FROM: z.string().includes('@'),
  PARTNER_TIMEOUT_MS: whole.default(8000),

  OPERATOR_NAME: z.string().optional(),
  CONTACT_EMAIL: z.email().optional(),
  // Encoded, since it goes into a header.
  PRIVACY_URL: partnerUrl.transform(url => new URL(url).href).optional(),

  POINTS_FIRST_EARNING_DAY: whole.pipe(rules.firstEarningDay).default(5),
  POINTS_PER_DAY: whole.pipe(rules.pointsPerDay).default(1),
  POINTS_TIERS: tiers.prefault('10:5,15:10,20:20,25:30'),

  RATE_LIMIT_SIGN_IN: whole.default(300),
  RATE_LIMIT_CARD_LINK: whole.default(10),
  RATE_LIMIT_LOOK_UP: whole.default(120),
  RATE_LIMIT_UPLOAD: whole.default(300),
  RATE_LIMIT_INVITATION: whole.default(30),
});

// It runs beside other faults too, so that all are named at once.
const checked = variables.superRefine(requirePhotoStore, {when: () => true});

const settingsSchema = checked.transform(env => ({
  database: {
    url: env.DATABASE_URL,
    poolSize: env.DATABASE_POOL_SIZE,
    timeoutMs: env.DATABASE_TIMEOUT_MS,
  },
  photos: photoSettings(env),
  runsApi: env.ROLE !== 'jobs',
  runsJobs: env.ROLE !== 'api',
  host: env.HOST,
  port: env.PORT,
  trustedProxies: env.TRUSTED_PROXIES,
  jobConcurrency: env.JOB_CONCURRENCY,
  shutdownTimeoutMs: env.SHUTDOWN_TIMEOUT_MS,
  metrics: env.METRICS_PORT
    ? {host: env.METRICS_HOST, port: env.METRICS_PORT}
    : null,
  logLevel: env.LOG_LEVEL,
  tokenSecret: env.TOKEN_SECRET,
  previousTokenSecret: env.PREVIOUS_TOKEN_SECRET,
  cardHashSecret: env.CARD_HASH_SECRET,
  signIn: {
    issuer: env.OIDC_ISSUER,
    clientId: env.OIDC_CLIENT_ID,
    clientSecret: env.OIDC_CLIENT_SECRET,
    redirectUris: env.OIDC_REDIRECT_URIS,
  },
  loyalty: {
    url: env.LOYALTY_URL,
    apiKey: env.LOYALTY_API_KEY,
    name: env.LOYALTY_NAME,
    cardRegistrationUrl: env.CARD_REGISTRATION_URL,
  },
  review: {
    url: env.REVIEW_URL,
    apiKey: env.REVIEW_API_KEY,
    name: env.REVIEW_NAME,
  },
  mail: {url: env.SMTP_URL, from: env.MAIL_FROM},
  partnerTimeoutMs: env.PARTNER_TIMEOUT_MS,
  operator: {
    name: env.OPERATOR_NAME ?? env.LOYALTY_NAME,
    email: env.CONTACT_EMAIL ?? env.MAIL_FROM.replace(/^.*<|>$/g, ''),
    privacyUrl: env.PRIVACY_URL,
  },
  pointRules: {
    firstEarningDay: env.POINTS_FIRST_EARNING_DAY,
    pointsPerDay: env.POINTS_PER_DAY,
    tiers: env.POINTS_TIERS,
  },
  rateLimits: {
    signIn: env.RATE_LIMIT_SIGN_IN,
    cardLink: env.RATE_LIMIT_CARD_LINK,
    lookUp: env.RATE_LIMIT_LOOK_UP,
    upload: env.RATE_LIMIT_UPLOAD,
    invitation: env.RATE_LIMIT_INVITATION,
  },
}));

export type Settings = z.output<typeof settingsSchema>;
export type Environment = Partial<Record<keyof typeof variables.shape, string>>;

export const SETTINGS = Symbol('Settings');

/** Names every variable that is missing or wrong at once, and never quotes a value. */
export function readSettings(
  environment: Record<string, string | undefined>,
): Settings {
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [
      name,
      value?.trim() || undefined,
    ]),
  );
  const read = settingsSchema.safeParse(given, {
    error: issue => (issue.input === undefined ? 'Must be set' : undefined),
  });
  if (!read.success) {
    const lines = Object.keys(variables.shape).flatMap(name =>
      read.error.issues
        .filter(({path}) => path[0] === name)
        .map(({message}) => `  ${name}: ${message}`),
    );
    throw new Error(['These settings need attention:', ...lines].join('\n'));
  }
  return read.data;
}
