import {
  entryContentSchema,
  type EntryContent,
} from '@tsumoreshi/core/api/entries';
import {LIMITS} from '@tsumoreshi/core/limits';
import {formatYen} from '@tsumoreshi/core/money';
import type {TFunction} from 'i18next';
import {issueText} from '../../../hooks/use-schema-form';

/** What the server would refuse of an entry, by field and in the member's language. */
export function contentErrors(
  content: EntryContent,
  t: TFunction,
): Partial<Record<keyof EntryContent, string>> {
  const issues = entryContentSchema.safeParse(content).error?.issues ?? [];
  // The total is never typed, so "Enter 0 or more" would not say what to do.
  const ownWords: Record<string, string> = {
    'totalYen too_small': t('entry.review.belowZero'),
    'totalYen too_big': t('entry.review.overLimit', {
      yen: formatYen(LIMITS.entryYen),
    }),
    'storeName too_small': t('errors.problems.store_required'),
    'date invalid_format': t('entry.review.dateRequired'),
  };
  return Object.fromEntries(
    issues
      .map(issue => {
        const field = String(issue.path[0]);
        return [
          field,
          ownWords[`${field} ${issue.code}`] ?? issueText(issue, t),
        ];
      })
      // The first fault of each field is the one shown.
      .reverse(),
  );
}
