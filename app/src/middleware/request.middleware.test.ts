import {createHttpBackend} from '../services/http-backend.service';
import {Refusal, Unreachable} from './backend-errors';

const apiOver = fetch =>
  createHttpBackend({baseUrl: 'https://api.example/', fetch}).forMember({
    current: async () => 'token',
  });

const page = status => async () =>
  new Response('<h1>Wi-Fi</h1>', {
    status,
    headers: {'content-type': 'text/html'},
  });

afterEach(() => jest.useRealTimers());

describe.each([
  ["a captive portal's page", page(200)],
  ["a proxy's own 401", page(401)],
  ["a proxy's own 404", page(404)],
  ["someone else's JSON", async () => Response.json({captive: true})],
  ['an empty 200', async () => new Response('')],
  [
    'a network fault',
    () => Promise.reject(new TypeError('Network request failed')),
  ],
])('%s', (_name, fetch) => {
  test.each(['addEntry', 'deleteEntry', 'downloadPhoto', 'lookUpProduct'])(
    'makes %s unreachable',
    async call => {
      await expect(apiOver(fetch)[call]('1')).rejects.toThrow(Unreachable);
    },
  );
});

test("the server's own error is a refusal, whose message holds nothing that was typed", async () => {
  const body = {
    code: 'card_rejected',
    reason: 'Card 7999 has expired',
    fields: [],
    requestId: '1',
  };
  const error = await apiOver(async () => Response.json(body, {status: 422}))
    .linkCard('7999', 'en')
    .catch(caught => caught);
  expect(error).toBeInstanceOf(Refusal);
  expect([error.status, error.body, error.message]).toEqual([
    422,
    body,
    'card_rejected',
  ]);
});

test('a reply whose body stalls is given up', async () => {
  jest.useFakeTimers();
  const stalling = async (_url, {signal}) => ({
    ok: true,
    json: () =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', reject),
      ),
  });
  const outcome = apiOver(stalling)
    .readProfile()
    .catch(error => error);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await outcome).toBeInstanceOf(Unreachable);
});

test('typed text stays text in a query, and the token goes in a header', async () => {
  const fetch = jest.fn(async () => Response.json([]));
  await apiOver(fetch).listPurchases({name: 'a&b=c #1+1', barcode: undefined});
  expect(fetch).toHaveBeenCalledWith(
    'https://api.example/search/prices?name=a%26b%3Dc%20%231%2B1',
    expect.objectContaining({headers: {Authorization: 'Bearer token'}}),
  );
});

test('a refusal carries how long the server asked to be left alone', async () => {
  const body = {code: 'rate_limited', reason: '', fields: [], requestId: '1'};
  const api = apiOver(async () =>
    Response.json(body, {status: 429, headers: {'retry-after': '90'}}),
  );
  await expect(api.readProfile()).rejects.toMatchObject({retryAfterMs: 90_000});
});
