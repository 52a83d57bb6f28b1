import {randomUUID} from 'node:crypto';
import type {Page} from '@playwright/test';
import type {Draft} from '@tsumoreshi/app/src/models/draft';
import {en} from '@tsumoreshi/app/src/locales/en';
import type {ja} from '@tsumoreshi/app/src/locales/ja';
import {supermarketDraft} from '@tsumoreshi/core/editing/test/supermarket';
import {STORAGE} from '@tsumoreshi/dev/src/browser/stored-state';
import {button} from './controls';
import type {Member} from './member';

/** Leaves the draft and photo that reading a ¥1,616 receipt would have left, without the seconds of recognition. */
export async function leaveDraft(
  page: Page,
  member: Pick<Member, 'id' | 'api'>,
  date: string,
  change: (draft: Draft) => Partial<Draft> = () => ({}),
) {
  const entryId = randomUUID();
  const photoName = `${member.id}-${entryId}.jpg`;
  const read = {
    ...supermarketDraft(await member.api.listCategories(), date),
    entryId,
    photoName,
  };
  const draft = {...read, ...change(read)};
  const stored = JSON.stringify({
    byMember: JSON.stringify({[member.id]: draft}),
    _persist: JSON.stringify({version: 1, rehydrated: true}),
  });

  await page.goto('/signed-in');
  await page.evaluate(
    async left => {
      const put = (
        database: string,
        store: string,
        key: string,
        value: unknown,
      ) =>
        new Promise(resolve => {
          const opening = indexedDB.open(database);
          opening.onupgradeneeded = () =>
            opening.result.createObjectStore(store);
          opening.onsuccess = () => {
            const writing = opening.result.transaction(store, 'readwrite');
            writing.objectStore(store).put(value, key);
            writing.oncomplete = resolve;
          };
        });
      const canvas = new OffscreenCanvas(300, 500);
      const pen = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
      pen.fillStyle = 'ivory';
      pen.fillRect(20, 20, 260, 460);
      pen.strokeText(left.photoName, 30, 250, 240);
      await put(
        'preview-files',
        'files',
        left.photoName,
        await canvas.convertToBlob({type: 'image/jpeg'}),
      );
      await put(left.database, left.store, 'persist:draft', left.stored);
    },
    {...STORAGE, photoName, stored},
  );
  return draft;
}

/** From Home to Review, when the pile holds one draft. */
export const resumeDraft = (page: Page, {pile}: typeof ja = en) =>
  button(page, new RegExp(`${pile.resume}$`)).click();
