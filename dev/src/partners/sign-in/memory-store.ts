import type {Adapter, AdapterPayload} from 'oidc-provider';

/**
 * Holds one kind of the provider's records, which carry their own expiry. The built-in
 * store is shared by every provider in a process, and forgets codes in a crowd of sign-ins.
 */
export function memoryStore(): Adapter {
  const records = new Map<string, AdapterPayload>();
  const findBy = (field: 'uid' | 'userCode') => async (value: string) =>
    [...records.values()].find(record => record[field] === value);
  return {
    find: async id => records.get(id),
    findByUid: findBy('uid'),
    findByUserCode: findBy('userCode'),
    async upsert(id, record) {
      records.set(id, record);
    },
    async consume(id) {
      records.set(id, {
        ...records.get(id),
        consumed: Math.floor(Date.now() / 1000),
      });
    },
    async destroy(id) {
      records.delete(id);
    },
    async revokeByGrantId(grantId) {
      for (const [id, record] of records) {
        if (record.grantId === grantId) {
          records.delete(id);
        }
      }
    },
  };
}
