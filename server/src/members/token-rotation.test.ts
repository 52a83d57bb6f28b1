import {otherServersOf} from '../test/another-server';
import {call} from '../test/call';
import {stackForTests} from '../test/harness';

const TOKEN_SECRET = 'n'.repeat(32);

const stack = stackForTests({ROLE: 'api'});
const restartWith = otherServersOf(stack);

const statusAt = async (server, {accessToken: token}) =>
  (await call(server, 'GET /profile', {token})).status;

test('a session outlives a change of TOKEN_SECRET, and the old secret opens nothing once it is dropped', async () => {
  const old = await stack.signIn();
  const during = await restartWith({
    TOKEN_SECRET,
    PREVIOUS_TOKEN_SECRET: stack.environment.TOKEN_SECRET,
  });
  expect(await statusAt(during, old)).toBe(200);
  const {body: renewed} = await call(during, 'POST /auth/refresh', {
    body: {refreshToken: old.refreshToken},
  });

  const after = await restartWith({TOKEN_SECRET});
  expect([await statusAt(after, old), await statusAt(after, renewed)]).toEqual([
    401, 200,
  ]);
});
