import {Client} from '@bugsnag/core';
import {crashPrivacy} from './crash-privacy';

const FRAME = '    at register (index.android.bundle:1:4711)';

/** What Bugsnag's own client hands to its delivery. */
function reportOf(thrown, prepare = _client => undefined) {
  const client = new Client({
    apiKey: '0'.repeat(32),
    logger: null,
    ...crashPrivacy,
  });
  prepare(client);
  return new Promise(resolve => {
    client._setDelivery(() => ({
      sendEvent: ({events}) => resolve(JSON.parse(JSON.stringify(events[0]))),
    }));
    client.notify(thrown);
  });
}

function failure(message, options) {
  const error = new TypeError(message, options);
  error.stack = `TypeError: ${message}\n${FRAME}`;
  return error;
}

test('keeps the class and the stack', async () => {
  const {exceptions} = await reportOf(failure('牛乳 ¥198'));
  expect(exceptions).toMatchObject([
    {
      errorClass: 'TypeError',
      errorMessage: '[REDACTED]',
      stacktrace: [{method: 'register', columnNumber: 4711}],
    },
  ]);
});

const circular = {storeName: 'Aeon'};
circular.self = circular;

test.each([
  ['a message', failure('No total for Aeon')],
  ['a cause', failure('Not saved', {cause: failure('Aeon')})],
  ['a cause that is no error', failure('Not saved', {cause: {store: 'Aeon'}})],
  ['a memo that looks like a frame', failure('Bad memo: lunch\nat Aeon 12:30')],
  ['a thrown text', 'Aeon'],
  ['a thrown entry', {storeName: 'Aeon'}],
  ['a thrown value that holds itself', circular],
])('sends no purchase from %s', async (_name, thrown) => {
  expect(JSON.stringify(await reportOf(thrown))).not.toContain('Aeon');
});

test('sends no member, address, breadcrumb or metadata', async () => {
  const report = await reportOf(failure('Failed'), client => {
    client.setUser('member-1', 'hanako@example.com', 'Hanako');
    client.setContext('Aeon');
    client.addMetadata('draft', {storeName: 'Aeon'});
    for (const type of ['log', 'request', 'state']) {
      client.leaveBreadcrumb('GET /search?q=Aeon', {}, type);
    }
  });
  expect(report.user).toEqual({id: '[REDACTED]'});
  expect(report.request).toEqual({clientIp: '[REDACTED]'});
  expect(report.breadcrumbs).toEqual([]);
  expect(report.metaData).toEqual({});
  expect(JSON.stringify(report)).not.toContain('Aeon');
});
