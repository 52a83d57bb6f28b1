import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {parseEnv} from 'node:util';
import {readSettings} from './settings';

const REQUIRED = {
  DATABASE_URL: 'postgresql://db.example/book',
  MEDIA_DIRECTORY: 'media',
  TOKEN_SECRET: 't'.repeat(32),
  CARD_HASH_SECRET: 'c'.repeat(32),
  OIDC_ISSUER: 'https://id.example',
  OIDC_CLIENT_ID: 'client',
  OIDC_CLIENT_SECRET: 'secret',
  LOYALTY_URL: 'https://points.example',
  LOYALTY_API_KEY: 'key',
  LOYALTY_NAME: 'Points',
  CARD_REGISTRATION_URL: 'https://points.example/join',
  REVIEW_URL: 'https://reviews.example',
  REVIEW_API_KEY: 'key',
  REVIEW_NAME: 'Reviews',
  SMTP_URL: 'smtp://mail.example:587',
  MAIL_FROM: 'no-reply@book.example',
};

const example = readFileSync(join(__dirname, '../../../.env.example'), 'utf8');

test('the example file leaves every secret unset, and each is named at once', () => {
  const missing = Object.keys(REQUIRED).map(name => `  ${name}: Must be set`);
  expect(() => readSettings(parseEnv(example))).toThrow(missing.join('\n'));
});

test('the example file shows the real defaults', () => {
  const uncommented = parseEnv(example.replace(/^#(?=[A-Z])/gm, ''));
  expect(uncommented.PORT).toBe('3000');
  expect(readSettings({...uncommented, ...REQUIRED})).toEqual(
    readSettings(REQUIRED),
  );
});

test('a bucket needs its address and keys, and then no directory', () => {
  const begun = {...REQUIRED, MEDIA_DIRECTORY: '', S3_BUCKET: 'photos'};
  const rest = {
    S3_ENDPOINT: 'https://s3.example',
    S3_ACCESS_KEY_ID: 'id',
    S3_SECRET_ACCESS_KEY: 'secret',
  };
  const missing = Object.keys(rest).map(name => `  ${name}: Must be set`);

  expect(() => readSettings(begun)).toThrow(missing.join('\n'));
  expect(readSettings({...begun, ...rest}).photos).toMatchObject({
    directory: null,
    bucket: {name: 'photos'},
  });
});

test('tiers may be written in any order, with spaces', () => {
  const {pointRules} = readSettings({
    ...REQUIRED,
    POINTS_TIERS: ' 20 : 50, 7:3, ',
  });
  expect(pointRules).toEqual({
    firstEarningDay: 5,
    pointsPerDay: 1,
    tiers: [
      {days: 7, points: 3},
      {days: 20, points: 50},
    ],
  });
});

test.each([
  ['TOKEN_SECRET', 'too-short', 'at least 32'],
  ['LOYALTY_URL', 'http://points.example', 'https'],
  ['LOYALTY_URL', 'points.example', 'Invalid URL'],
  ['POINTS_TIERS', '10=5', 'days:points'],
  ['POINTS_TIERS', '10:5,10:6', 'same number of days'],
  ['POINTS_TIERS', '32:5', '31'],
  ['POINTS_FIRST_EARNING_DAY', '29', '28'],
  ['TRUSTED_PROXIES', 'true', 'IP addresses'],
  ['ROLE', 'worker', 'jobs'],
])('%s=%s is refused with the cause', (name, value, cause) => {
  const read = () => readSettings({...REQUIRED, [name]: value});
  expect(read).toThrow(new RegExp(`${name}: .*${cause}`));
  expect(read).not.toThrow(value);
});
