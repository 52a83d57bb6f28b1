import {NativeModules} from 'react-native';

const items = new Map();
const native = (NativeModules.RNKeychainManager = {
  setGenericPasswordForOptions: jest.fn(
    async ({service}, username, password) => {
      items.set(service, {service, username, password});
      return {service};
    },
  ),
  getGenericPasswordForOptions: jest.fn(
    async ({service}) => items.get(service) ?? false,
  ),
  resetGenericPasswordForOptions: async ({service}) => items.delete(service),
});
// The library looks its native module up as it loads.
const {keychain} = jest.requireActual('./keychain.service');

test('holds one secret, on this phone only and with no biometric check', async () => {
  expect(await keychain.read()).toBeNull();
  await keychain.write('first');
  await keychain.write('second');
  expect(await keychain.read()).toBe('second');

  const [options] = native.setGenericPasswordForOptions.mock.lastCall;
  expect(options).toMatchObject({
    service: 'jp.tsumoreshi.app.session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
  expect(options).not.toHaveProperty('accessControl');

  await keychain.clear();
  expect(await keychain.read()).toBeNull();
});

test('a refused write and a locked store are errors, not an empty keychain', async () => {
  native.setGenericPasswordForOptions.mockResolvedValueOnce(false);
  await expect(keychain.write('secret')).rejects.toThrow('refused');
  native.getGenericPasswordForOptions.mockRejectedValueOnce(
    new Error('locked'),
  );
  await expect(keychain.read()).rejects.toThrow('locked');
});
