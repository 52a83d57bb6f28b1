import type {Keychain} from '@tsumoreshi/app/src/services/device/keychain';

export function createMemoryKeychain(): Keychain {
  let held: string | null = null;
  const write = async (secret: string | null) => {
    held = secret;
  };
  return {read: async () => held, write, clear: () => write(null)};
}
