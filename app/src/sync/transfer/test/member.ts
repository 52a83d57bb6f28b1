import {totalsOf} from '@tsumoreshi/core/book/totals';
import {newMember} from '@tsumoreshi/dev/src/contract/test/members';
import {startMemoryServer} from '@tsumoreshi/dev/src/contract/test/memory-server';
import {TODAY} from '@tsumoreshi/dev/src/contract/test/samples';
import {WHOLE_BOOK} from '../export-book';
import {lettingIn, previewImport} from '../preview-import';
import {sendImport} from '../send-import';

/** A member of the in-memory backend, with each step of an import. */
export async function importingMember() {
  const server = await startMemoryServer();
  server.clock.setToday(TODAY);
  const member = await newMember(server);
  const {api} = member;
  const preview = (text, signal?) =>
    previewImport(
      api,
      {
        name: '見本太郎_4321.csv',
        bytes: 1,
        read: async () => Buffer.from(text),
      },
      'en',
      signal,
    );
  const send = async (job, sending = {}) => {
    await sendImport(api, job, {onProgress() {}, ...sending});
    return job;
  };
  const entries = async () => (await api.listEntries(WHOLE_BOOK)).entries;
  return {
    ...member,
    preview,
    send,
    entries,
    importFile: async text => send(await preview(text)),
    letAllIn: job => send(lettingIn(job, new Set(job.offered.leftOut))),
    spent: async () => totalsOf(await entries(), 'year').expenseYen,
  };
}
