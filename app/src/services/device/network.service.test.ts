const WIFI = {type: 'wifi', isConnected: true};

let network, verdicts, emit, answer;

/** Starts the adapter on NetInfo's own JavaScript, with the native module reporting that state. */
async function start(state) {
  jest.resetModules();
  const {DeviceEventEmitter, NativeModules} =
    jest.requireActual('react-native');
  NativeModules.RNCNetInfo = {
    configure() {},
    addListener() {},
    removeListeners() {},
    getCurrentState: async () => state,
  };
  emit = next => {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', next);
    return jest.advanceTimersByTimeAsync(0);
  };
  network = jest.requireActual('./network.service').createNetwork({
    baseUrl: 'https://api.example',
  });
  verdicts = [];
  network.subscribe(online => verdicts.push(online));
  await jest.advanceTimersByTimeAsync(0);
}

const pong = async () => new Response(null, {status: 204});
const noRoute = () => Promise.reject(new TypeError('Network request failed'));

beforeEach(() => {
  jest.useFakeTimers();
  answer = pong;
  globalThis.fetch = jest.fn(() => answer());
});
afterEach(() => jest.clearAllTimers());

test("the server's answer outweighs Android's verdict of no internet", async () => {
  await start({...WIFI, isInternetReachable: true});
  await emit({...WIFI, isInternetReachable: false});
  await jest.advanceTimersByTimeAsync(120_000);
  expect([network.isOnline(), verdicts]).toEqual([true, []]);
});

test('a captive portal is offline whatever Android says, until the server answers', async () => {
  answer = async () => new Response('Sign in to the Wi-Fi');
  await start({...WIFI, isInternetReachable: true});
  await emit({...WIFI, isInternetReachable: true});
  expect(verdicts).toEqual([false]);

  answer = pong;
  await jest.advanceTimersByTimeAsync(5_000);
  expect(verdicts).toEqual([false, true]);
});

test("airplane mode shows at once, and the last network's late failure does not undo a reconnect", async () => {
  await start(WIFI);
  answer = () =>
    new Promise(resolve => setTimeout(resolve, 9_000)).then(noRoute);
  await emit({type: 'none', isConnected: false});
  expect(verdicts).toEqual([false]);

  answer = pong;
  await emit({type: 'cellular', isConnected: true});
  await jest.advanceTimersByTimeAsync(10_000);
  expect(verdicts).toEqual([false, true]);
});

test('only our server is asked, and once a minute while it answers', async () => {
  await start(WIFI);
  const atLaunch = fetch.mock.calls.length;
  await jest.advanceTimersByTimeAsync(180_000);
  expect(fetch.mock.calls.map(([url]) => url)).toEqual(
    Array(atLaunch + 3).fill('https://api.example/health/ping'),
  );
});
