import './compile-server';
import {test as base, expect} from '@playwright/test';
import type {Day} from '@tsumoreshi/core/dates';
import {builtBundles} from '@tsumoreshi/dev/src/preview/bundles';
import {
  startPreview,
  type Preview,
} from '@tsumoreshi/dev/src/preview/start-preview';
import type {Stack} from '@tsumoreshi/dev/src/stack/start-stack';
import {createMember, type Member} from './member';
import {Phone} from './phone';

interface Fixtures {
  /** The day on which a test starts, whatever the real one is. */
  today: Day;
  stack: Stack;
  /** New, with a linked card and an empty book. */
  member: Member;
  phone: Phone;
  /** Any left here at the end fail the test. */
  pageErrors: Error[];
}

export const test = base.extend<Fixtures, {preview: Preview}>({
  preview: [
    async ({}, use) => {
      const preview = await startPreview({
        bundles: builtBundles(process.env.E2E_BUILD ?? ''),
        settings: {LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent'},
      });
      await use(preview);
      await preview.stop();
    },
    {scope: 'worker', timeout: 180_000},
  ],

  baseURL: ({preview}, use) => use(preview.url),

  today: ['2027-03-10', {option: true}],

  stack: [
    async ({preview: {stack}, today}, use) => {
      stack.clock.setToday(today);
      for (const partner of [stack.mailbox, stack.loyalty, stack.review]) {
        partner.setMode('up');
      }
      await use(stack);
    },
    {auto: true},
  ],

  member: async ({stack}, use) => use(await createMember(stack)),

  phone: ({page, preview}, use) => use(new Phone(page, preview)),

  pageErrors: [
    async ({context}, use) => {
      const errors: Error[] = [];
      context.on('weberror', event => errors.push(event.error()));
      await use(errors);
      expect(
        errors.map(error => error.stack || error.message),
        'uncaught errors in the page',
      ).toEqual([]);
    },
    {auto: true},
  ],
});

/** For an assertion that waits on real text recognition. */
export const WHILE_READING = {timeout: 120_000};

export {expect};
