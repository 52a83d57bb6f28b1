import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {buildPreview} from '@tsumoreshi/dev/src/preview/build-preview';

/** One release build for the whole run, in a folder of its own. */
export default async function build() {
  const folder = await mkdtemp(path.join(tmpdir(), 'tsumoreshi-preview-'));
  const remove = () => rm(folder, {recursive: true, force: true});
  await buildPreview(folder).catch(async error => {
    await remove();
    throw error;
  });
  process.env.E2E_BUILD = folder;
  return remove;
}
